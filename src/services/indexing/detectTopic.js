import { foldText } from '../foldText.js';

// Tested in order against each folded title.
const TOPIC_PATTERNS = [
  [
    'troubleshooting',
    /trouble|\bissues?\b|(n['’]t|not) work|won['’]t|can['’]t|problem|symptom|\berrors?\b|\bcauses?\b|\bfaults?\b|malfunction|remed|\bsolutions?$|what to do|before (you )?call|storung|ursache|abhilfe|fehler|was tun|depannage|anomalie|\bpannes\b|que faire|\bcausa/,
  ],
  [
    'specifications',
    /specification|technical (data|details|information)|consumption|product fiche|data ?sheet|technische (daten|angaben)|verbrauchswerte|datenblatt|(donnees|caracteristiques|fiche) technique|fiche (du )?produit/,
  ],
];

/** Returns what a passage's running header, headings and column headers say it is about, or null. */
export function detectTopic(titles) {
  const foldedTitles = titles.map(foldText);
  return TOPIC_PATTERNS.find(([, pattern]) => foldedTitles.some((title) => pattern.test(title)))?.[0] ?? null;
}
