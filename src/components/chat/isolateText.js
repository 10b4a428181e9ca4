import { i18n } from '../../i18n.js';

const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

/** In a right-to-left layout, gives `text` its own direction, so that an English question keeps its "?" last. */
export function isolateText(text) {
  return i18n.dir() === 'rtl' ? `${FIRST_STRONG_ISOLATE}${text}${POP_DIRECTIONAL_ISOLATE}` : text;
}
