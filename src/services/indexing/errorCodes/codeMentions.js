import { splitSentences } from '../splitSentences.js';
import { DISPLAY_CUE_PATTERN } from './codeContext.js';
import { findCodesInText } from './codesInText.js';
import { hasErrorPrefix, joinCodeParts, sharesCode } from './codeSyntax.js';

const MAX_CUE_DISTANCE = 55;
const MAX_MENTION_SENTENCE_COUNT = 4;
// "E1 means that the tank is empty, E2 that it is too hot" explains two codes.
const CLAUSE_START_PATTERN = /(?<=[a-zà-ÿ]{3}[,;] )(?=(?:and |und |et )?["“„«]?[EF][-:.]?\d)/;
const PROSE_PATTERN = /[a-zà-ÿ]{3}|[\u0370-\u1fff\u3040-\ud7af]/;

function isNearDisplayCue(code, sentence) {
  const index = joinCodeParts(sentence).indexOf(code);
  return DISPLAY_CUE_PATTERN.test(
    sentence.slice(Math.max(0, index - MAX_CUE_DISTANCE), index + MAX_CUE_DISTANCE),
  );
}

function findMentionedCodes(sentence, isInFaultSection) {
  if (!PROSE_PATTERN.test(sentence)) return [];
  return findCodesInText(sentence).filter(
    (code) => (isInFaultSection && hasErrorPrefix(code)) || isNearDisplayCue(code, sentence),
  );
}

/** Returns { codes, explanation } for each sentence of a block that names a code, with the sentences around it. */
export function readMentions({ text, cells, isInFaultSection }) {
  if (!isInFaultSection && !DISPLAY_CUE_PATTERN.test(text)) return [];
  const sentences = splitSentences(cells ? cells.filter(Boolean).join(' – ').replaceAll('\n', ' ') : text)
    .flatMap((sentence) => sentence.split(CLAUSE_START_PATTERN))
    .map((sentence) => ({ sentence, codes: findMentionedCodes(sentence, isInFaultSection) }));
  return sentences.flatMap(({ codes }, index) => {
    if (codes.length === 0) return [];
    const isNeighbor = (other) => other.codes.length > 0 && !sharesCode(codes, other.codes);
    const following = sentences.slice(index, index + MAX_MENTION_SENTENCE_COUNT);
    const endIndex = following.findIndex(isNeighbor);
    const previous = index > 0 && !sentences.some(isNeighbor) ? [sentences[index - 1]] : [];
    const quoted = [...previous, ...(endIndex === -1 ? following : following.slice(0, endIndex))];
    return [
      {
        codes,
        explanation: quoted
          .map(({ sentence }) => sentence)
          .join('')
          .trim(),
      },
    ];
  });
}
