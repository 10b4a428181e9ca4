// A period ends a sentence only after two or more characters of one word, which excludes "e.g." and "z. B.".
const SENTENCE_END_PATTERN = /(?:[^\s.]{2}|[\d)]|°[CF])[.!?]+["”»)]?\s+(?=[A-ZÀ-ÞА-Я"“«¿])|[。！？]|\n/g;
const ABBREVIATION_PATTERN = /\b(?:approx|ca|no|nr|pp|vs|max|min|fig|abb|bzw|ggf|evtl|inkl|env|ref)\.\s+$/i;
const ABBREVIATION_WINDOW_LENGTH = 10;

/** Splits text after each sentence and at each line break. Joining the result gives `text` again. */
export function splitSentences(text) {
  const sentences = [];
  let start = 0;
  for (const match of text.matchAll(SENTENCE_END_PATTERN)) {
    const end = match.index + match[0].length;
    const ending = text.slice(Math.max(start, end - ABBREVIATION_WINDOW_LENGTH), end);
    if (end === text.length || ABBREVIATION_PATTERN.test(ending)) continue;
    sentences.push(text.slice(start, end));
    start = end;
  }
  return [...sentences, text.slice(start)];
}
