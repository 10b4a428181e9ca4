import { selectHeadings } from '../../database/chunks.js';
import { selectReadyManualIndexes } from '../../database/manualIndexes.js';
import { foldText } from '../foldText.js';
import { answerQuestion } from './answerQuestion.js';

const MAX_SUGGESTION_COUNT = 4;
const MAX_ATTEMPT_COUNT = 12;
const MAX_HEADING_LENGTH = 45;
const HEADING_MARKUP_PATTERN = /^[\d.)\s<[-]+|[\s.>\]]+$/g;
const UNSUITABLE_HEADING_PATTERN = /[\d:;,.!+•|/(]|^.{0,3}$|\s(a|an|for|of|the|to|your)$|\sand\b/i;
// These two are tested against the folded heading.
const BOILERPLATE_PATTERN =
  /warning|caution|danger|^note|important|safety (in|pre)|content|index|introduction|general|dear|warnung|achtung|vorsicht|hinweis|inhalt|avertissement|attention|remarque|sommaire|consignes/;
const EVERYDAY_TOPIC_PATTERN =
  /clean|filter|filtre|descal|lock|defrost|replac|clock|timer|reset|connect|reinig|entkalk|sicherung|uhr|nettoy|detartr|securite enfant|horloge/;

const ENGLISH_VERBS =
  `add adjust cancel change charge check choose clean connect defrost descale drain empty fill
  install level load lock open pair pause remove replace reset select set start stop store unlock update use`.split(
    /\s+/,
  );
const FRENCH_INFINITIVE_PATTERN = /^\S+(er|ir|re) (le |la |les |l['’]|un |une |du |des |votre )/;

function findEnglishVerb(word) {
  return ENGLISH_VERBS.find((verb) =>
    [`${verb.replace(/e$/, '')}ing`, `${verb}${verb.at(-1)}ing`].includes(word),
  );
}

/** "Cleaning the filter" becomes "How do I clean the filter?". Any other heading is offered as a topic. */
function phraseQuestion(heading, language) {
  const lowerCaseHeading = heading.toLowerCase();
  const [firstWord, ...otherWords] = lowerCaseHeading.split(' ');
  const verb =
    language === 'en' && ['the', 'a', 'an', 'your'].includes(otherWords[0]) && findEnglishVerb(firstWord);
  if (verb) return `How do I ${verb} ${otherWords.join(' ').replace(/^your /, 'the ')}?`;
  if (language === 'fr' && FRENCH_INFINITIVE_PATTERN.test(lowerCaseHeading))
    return `Comment ${lowerCaseHeading} ?`;
  return heading[0].toUpperCase() + (heading === heading.toUpperCase() ? lowerCaseHeading : heading).slice(1);
}

/** Returns a manual's suggestions in one language, most useful first. */
async function listLanguageCandidates(context, manualId, language) {
  const rows = await selectHeadings(context.database, manualId, language);
  return rows
    .map(({ heading, hasSteps }) => ({ heading: heading.replace(HEADING_MARKUP_PATTERN, ''), hasSteps }))
    .filter(
      ({ heading }) => heading.length <= MAX_HEADING_LENGTH && !UNSUITABLE_HEADING_PATTERN.test(heading),
    )
    .filter(({ heading }) => !BOILERPLATE_PATTERN.test(foldText(heading)))
    .map(({ heading, hasSteps }) => {
      const text = phraseQuestion(heading, language);
      const qualities = [text.endsWith('?'), EVERYDAY_TOPIC_PATTERN.test(foldText(text))].filter(Boolean);
      return { text, heading, manualId, score: qualities.length && qualities.length + hasSteps };
    })
    .filter(({ text, score }) => score > 0 && text.includes(' '))
    .sort((first, second) => second.score - first.score);
}

/** Prefers the phone's language, unless the manual has nothing to suggest in it, such as only a warranty page. */
async function listCandidates(context, { manualId, languages }) {
  const candidates = await listLanguageCandidates(context, manualId, context.deviceLocale.getLanguageCode());
  return candidates.length > 0 ? candidates : listLanguageCandidates(context, manualId, languages[0]);
}

async function isAnsweredUnderHeading(context, { text, heading, manualId }, productId) {
  const [passage] = (await answerQuestion(context, { text, productId })).passages;
  return passage?.manualId === manualId && Boolean(passage.heading?.includes(heading));
}

/**
 * Returns up to 4 questions drawn from the headings of a product's manuals, or of the newest manuals if
 * productId is null. Each is asked first, and kept only if its own section answers it.
 */
export async function listSuggestedQuestions(context, productId) {
  const indexes = (await selectReadyManualIndexes(context.database, productId)).slice(-MAX_SUGGESTION_COUNT);
  const hasSeveralProducts = indexes.some((index) => index.productId !== indexes[0].productId);
  const candidates = [];
  for (const index of indexes) {
    const suffix = hasSeveralProducts ? ` (${index.name})` : '';
    const manualCandidates = await listCandidates(context, index);
    candidates.push(
      ...manualCandidates.map((candidate, rank) => ({ ...candidate, text: candidate.text + suffix, rank })),
    );
  }

  const suggestions = new Set();
  for (const candidate of candidates
    .sort((first, second) => first.rank - second.rank)
    .slice(0, MAX_ATTEMPT_COUNT)) {
    if (await isAnsweredUnderHeading(context, candidate, productId)) suggestions.add(candidate.text);
    if (suggestions.size === MAX_SUGGESTION_COUNT) break;
  }
  return [...suggestions];
}
