import { foldText } from '../../foldText.js';
import { splitWords } from '../../indexing/terms/splitWords.js';
import { namesSymptom } from './concepts.js';

const DURATION_PATTERN =
  /\bhow (long|often)\b|\bwie (lange|oft)\b|\bcombien de (temps|fois)\b|\bquelle (frequence|duree)\b/;
const QUANTITY_PATTERN =
  /\bhow (much|many|big|heavy|wide|tall|high|deep|hot|cold|loud|far)\b|\bmax(imum|imale?)?\b|\bwie ?(viele?|gross|schwer|hoch|breit|heiss)\b|\bcombien\b/;
const MEASURE_QUESTION_PATTERN =
  /^\W*(what|whats|which|welche\w*|quel\w*)\b.*\b(temperatur\w*|size|weight|capacit\w*|dimensions?|speed|pressure|voltage|wattage|consumption|gewicht|leistung|druck|taille|poids|quantite|puissance|pression|vitesse|taux|concentration)\b/;
const SYMPTOM_PATTERN =
  /\b(why|wrong|problems?|issues?|wont|cant|doesnt|isnt|not|no|cannot|unable|keeps|fix|troubleshoot|warum|wieso|nicht|kein\w*|was tun|pourquoi|pas|que faire)\b|n['’]t\b/;
const PROCEDURE_PATTERN = /\b(how|steps|make it|wie|comment|como|hoe)\b|如何|怎[么麼样樣]|方法|كيف/;
// A question that does not open with its question word: "please show me …", "I need to …".
const REQUEST_PATTERN = /\b(please|where|which|(want|need|like) to|bitte|mochte|wo|voudrais|veux|aimerais)\b/;
// A state that lasts or is excessive: "stays warm", "too loud".
const COMPLAINT_PATTERN = /\b(stays?|remains?|still|too|bleib(t|en)|zu|restent|reste|trop|plus)\b/;
const QUESTION_WORD_PATTERN =
  /^\W*(what|whats|which|where|when|who|can|could|is|are|does|do|should|tell|explain|was|welche\w*|wo|wann|wer|kann|darf|ist|quel\w*|qu|que|qui|ou|quand|est|peut|je peux|puis|faut)\b/;

const INTENT_PATTERNS = [
  ['duration', DURATION_PATTERN],
  ['quantity', QUANTITY_PATTERN],
  ['symptom', SYMPTOM_PATTERN],
  ['quantity', MEASURE_QUESTION_PATTERN],
  ['procedure', PROCEDURE_PATTERN],
  ['fact', QUESTION_WORD_PATTERN],
];

const MAX_TOPIC_WORD_COUNT = 3;

/** Text that asks nothing is a task ("clean the filter"), a topic ("child lock"), or otherwise a symptom. */
function classifyStatement(foldedText, concepts, language) {
  const [firstConcept] = concepts;
  const wordCount = splitWords(foldedText).length;
  const opensWithAction = firstConcept?.role === 'generic' && firstConcept.previousWord === undefined;
  if (concepts.some((concept) => namesSymptom(concept, language))) return 'symptom';
  if (opensWithAction || REQUEST_PATTERN.test(foldedText)) return 'procedure';
  if (COMPLAINT_PATTERN.test(foldedText)) return 'symptom';
  return wordCount === concepts.length && wordCount <= MAX_TOPIC_WORD_COUNT ? 'fact' : 'symptom';
}

/** Returns 'duration', 'quantity', 'procedure', 'fact' or 'symptom'. */
export function detectIntent(text, concepts, language) {
  const foldedText = foldText(text);
  return (
    INTENT_PATTERNS.find(([, pattern]) => pattern.test(foldedText))?.[0] ??
    classifyStatement(foldedText, concepts, language)
  );
}

/** Tells whether a chunk is a troubleshooting entry and the question describes a symptom. */
export function isRemedy({ intent }, { topic }) {
  return intent === 'symptom' && topic === 'troubleshooting';
}
