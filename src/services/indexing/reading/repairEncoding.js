// Some PDF writers store Windows-1252 text and declare it as Mac Roman, so "Tür" extracts as "T¸r".
const MISREAD_CHARACTERS = 'ƒ÷‹…‰ˆ¸‡‚·„ÂÊÁËÈÍÎÏÌÓÔÒÚÛÙı¯˘˙˚';
const INTENDED_CHARACTERS = 'ÄÖÜÉäöüàâáãåæçèéêëìíîïñòóôõøùúû';
const MISREAD_CHARACTER_PATTERN = new RegExp(`[${MISREAD_CHARACTERS}]`, 'g');
// No correct text has one of these signs or capitals between lower-case letters.
const EVIDENCE_PATTERN = /[a-z][‰ˆ¸‡˚˘˙¯ÂÁÈËÍÌÓÒÛÙ][a-z]/g;
const MIN_EVIDENCE_COUNT = 2;
// Correct text has these, and misread text cannot.
const COUNTER_EVIDENCE_PATTERN = /[äöüàáéèíóú]/;
// In another font, the same signs are real: a bullet, a dash or a quotation mark.
const WORD_PATTERN = /\S*[A-Za-z]\S*|‡/g;

function repairText(text) {
  const repairCharacter = (character) => INTENDED_CHARACTERS[MISREAD_CHARACTERS.indexOf(character)];
  return text.replace(WORD_PATTERN, (word) => word.replace(MISREAD_CHARACTER_PATTERN, repairCharacter));
}

/** Returns the lines with accented letters restored, if they show that the encoding was misdeclared. */
export function repairEncoding(lines) {
  const suspectLines = lines.filter((line) => !COUNTER_EVIDENCE_PATTERN.test(line.text));
  const evidenceCount = suspectLines.reduce(
    (sum, line) => sum + (line.text.match(EVIDENCE_PATTERN)?.length ?? 0),
    0,
  );
  if (evidenceCount < MIN_EVIDENCE_COUNT) return lines;
  return lines.map((line) => (suspectLines.includes(line) ? { ...line, text: repairText(line.text) } : line));
}
