import { selectHeadings } from '../../database/chunks.js';
import { selectReadyManualIndexes } from '../../database/manualIndexes.js';
import { foldText } from '../foldText.js';
import { splitWords } from '../indexing/terms/splitWords.js';
import { answerQuestion } from './answerQuestion.js';

const MAX_SUGGESTION_COUNT = 4;
const MAX_ATTEMPT_COUNT = 12;
const MAX_HEADING_LENGTH = 45;
const HEADING_MARKUP_PATTERN = /^[\d.)\s<[-]+|[\s.>\]]+$/g;
const UNSUITABLE_HEADING_PATTERN = /[\d:;,.!+•|/(\\_]|^.{0,3}$|\s(a|an|for|of|the|to|your)$|\sand\b/i;
// These two are tested against the folded heading.
const BOILERPLATE_PATTERN =
  /warning|caution|danger|^note|important|safety (in|pre)|content|index|introduction|general|dear|warnung|achtung|vorsicht|hinweis|inhalt|avertissement|attention|remarque|sommaire|consignes/;
const EVERYDAY_TOPIC_PATTERN =
  /clean|filter|filtre|descal|lock|defrost|replac|clock|timer|reset|connect|reinig|entkalk|sicherung|uhr|nettoy|detartr|securite enfant|horloge/;

const ENGLISH_VERBS =
  splitWords(`add adjust cancel change charge check choose clean connect defrost descale drain empty fill
  install level load lock open pair pause remove replace reset select set start stop store unlock update use`);
const ENGLISH_DETERMINERS = ['the', 'a', 'an', 'your'];
const FINAL_E_PATTERN = /e$/;
const LEADING_YOUR_PATTERN = /^your /;
const FRENCH_INFINITIVE_PATTERN = /^\S+(er|ir|re) (le |la |les |l['’]|un |une |du |des |votre )/;

function findEnglishVerb(word) {
  return ENGLISH_VERBS.find((verb) =>
    [`${verb.replace(FINAL_E_PATTERN, '')}ing`, `${verb}${verb.at(-1)}ing`].includes(word),
  );
}

/** "Cleaning the hinge" becomes "How do I clean the hinge?". Any other heading is offered as a topic. */
function phraseQuestion(heading, language) {
  const lowerCaseHeading = heading.toLowerCase();
  const [firstWord, ...otherWords] = lowerCaseHeading.split(' ');
  const verb = language === 'en' && ENGLISH_DETERMINERS.includes(otherWords[0]) && findEnglishVerb(firstWord);
  if (verb) return `How do I ${verb} ${otherWords.join(' ').replace(LEADING_YOUR_PATTERN, 'the ')}?`;
  if (language === 'fr' && FRENCH_INFINITIVE_PATTERN.test(lowerCaseHeading))
    return `Comment ${lowerCaseHeading} ?`;
  return heading[0].toUpperCase() + (heading === heading.toUpperCase() ? lowerCaseHeading : heading).slice(1);
}

/** A suggestion scores for being a question and for an everyday topic. Steps add to either, but are not enough. */
function scoreSuggestion(text, hasSteps) {
  const score = Number(text.endsWith('?')) + Number(EVERYDAY_TOPIC_PATTERN.test(foldText(text)));
  return score > 0 && hasSteps ? score + 1 : score;
}

/** Returns a manual's suggestions in one language, most useful first. */
async function listManualCandidates(context, manualId, language) {
  const rows = await selectHeadings(context.database, manualId, language);
  return rows
    .map(({ heading, hasSteps }) => ({ heading: heading.replace(HEADING_MARKUP_PATTERN, ''), hasSteps }))
    .filter(
      ({ heading }) => heading.length <= MAX_HEADING_LENGTH && !UNSUITABLE_HEADING_PATTERN.test(heading),
    )
    .filter(({ heading }) => !BOILERPLATE_PATTERN.test(foldText(heading)))
    .map(({ heading, hasSteps }) => {
      const text = phraseQuestion(heading, language);
      return { text, heading, manualId, score: scoreSuggestion(text, hasSteps) };
    })
    .filter(({ text, score }) => score > 0 && text.includes(' '))
    .sort((first, second) => second.score - first.score);
}

/** Returns the suggestions of the newest manuals in the language that getLanguage(index) gives, interleaved. */
async function listCandidates(context, indexes, getLanguage) {
  const candidates = [];
  const newestIndexes = indexes
    .filter((index) => index.languages.includes(getLanguage(index)))
    .slice(-MAX_SUGGESTION_COUNT);
  for (const index of newestIndexes) {
    const manualCandidates = await listManualCandidates(context, index.manualId, getLanguage(index));
    candidates.push(
      ...manualCandidates.map((candidate, rank) => ({ ...candidate, productName: index.name, rank })),
    );
  }
  return candidates.sort((first, second) => first.rank - second.rank).slice(0, MAX_ATTEMPT_COUNT);
}

async function isAnsweredUnderHeading(context, { text, heading, manualId }, productId) {
  const [passage] = (await answerQuestion(context, { text, productId })).passages;
  return passage?.manualId === manualId && Boolean(passage.heading?.includes(heading));
}

/** Asks each candidate, and keeps those that their own section answers. */
async function selectAnswerableQuestions(context, candidates, { productId, hasSeveralProducts }) {
  const questions = new Set();
  for (const candidate of candidates) {
    const text = hasSeveralProducts ? `${candidate.text} (${candidate.productName})` : candidate.text;
    if (await isAnsweredUnderHeading(context, { ...candidate, text }, productId)) questions.add(text);
    if (questions.size === MAX_SUGGESTION_COUNT) break;
  }
  return [...questions];
}

/**
 * Returns up to 4 questions drawn from the headings of a product's manuals, or of the newest manuals if
 * productId is null. They are in the phone's language, or, if it yields none, in each manual's main language.
 */
export async function listSuggestedQuestions(context, productId) {
  const indexes = await selectReadyManualIndexes(context.database, productId);
  const hasSeveralProducts = indexes.some((index) => index.productId !== indexes[0].productId);
  const listQuestions = async (getLanguage) => {
    const candidates = await listCandidates(context, indexes, getLanguage);
    return selectAnswerableQuestions(context, candidates, { productId, hasSeveralProducts });
  };
  const questions = await listQuestions(() => context.deviceLocale.getLanguageCode());
  return questions.length > 0 ? questions : listQuestions((index) => index.languages[0]);
}
