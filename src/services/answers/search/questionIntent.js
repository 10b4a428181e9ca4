import { foldText } from '../../foldText.js';

// Tested in order against the folded question.
const INTENT_PATTERNS = [
  [
    'duration',
    /\bhow (long|often)\b|\bwie (lange|oft)\b|\bcombien de (temps|fois)\b|\bquelle (frequence|duree)\b/,
  ],
  [
    'quantity',
    /\bhow (much|many|big|heavy|wide|tall|high|deep|hot|cold|loud|far)\b|\b(what|which) (temperature|size)\b|\bmax(imum|imale?)?\b|\bwie ?(viele?|gross|schwer|hoch|breit|heiss)\b|\bwelche temperatur\b|\bcombien\b|\bquel(le)? (temperature|taille|poids|quantite)\b/,
  ],
  [
    'problem',
    /\b(why|wrong|problems?|issues?|wont|cant|doesnt|isnt|not|unable|keeps?|warum|wieso|nicht|was tun|pourquoi|pas|que faire)\b|n['’]t\b/,
  ],
  ['procedure', /\b(how|steps|wie|comment|como|come|hoe)\b/],
  [
    'fact',
    /^\W*(what|whats|which|where|when|who|can|is|are|does|do|should|was|welche\w*|wo|wann|wer|kann|darf|ist|quel\w*|qu|que|qui|ou|quand|est|peut|puis|faut)\b/,
  ],
];

/** Returns 'duration', 'quantity', 'problem', 'procedure', 'fact', or 'statement' for text that asks nothing. */
export function detectIntent(text) {
  const foldedText = foldText(text);
  return INTENT_PATTERNS.find(([, pattern]) => pattern.test(foldedText))?.[0] ?? 'statement';
}
