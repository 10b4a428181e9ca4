const CLAUSE_BOUNDARY_PATTERN = /[,;:.!?|•]|\s[-–]\s/;
const PARENTHESES_PATTERN = /\([^)]*\)/g;
const SECTION_NUMBER_PATTERN = /^[\d.\s]+/;
const MAX_OBJECT_WORD_COUNT = 5;
const MAX_TITLE_LENGTH = 60;

export function countWords(text) {
  return text.split(' ').filter(Boolean).length;
}

function capitalize(text) {
  return text[0].toUpperCase() + text.slice(1);
}

/** Returns the upkeep verbs of `text`, nearest to `position` first, each with the rest of its clause. */
export function findActions(language, text, position = 0) {
  return language.actions
    .map(({ value, pattern }) => ({ action: value, match: pattern.exec(text) }))
    .filter(({ match }) => match !== null)
    .sort((first, second) => Math.abs(first.match.index - position) - Math.abs(second.match.index - position))
    .map(({ action, match }) => ({
      action,
      verb: match[0],
      textBefore: simplifyText(text.slice(0, match.index)).split(CLAUSE_BOUNDARY_PATTERN).pop(),
      textAfter: simplifyText(text.slice(match.index + match[0].length)).split(CLAUSE_BOUNDARY_PATTERN)[0],
    }));
}

function simplifyText(text) {
  return text.replace(PARENTHESES_PATTERN, ' ').replace(/\s+/g, ' ');
}

function formatTitle(language, action, object) {
  if (!object || countWords(object) > MAX_OBJECT_WORD_COUNT) return null;
  const title = capitalize(language.formatTitle(action, object));
  return title.length <= MAX_TITLE_LENGTH ? title : null;
}

/** Returns a title such as "Clean the filter" from the first action that names its object, or null. */
export function createTitleFromActions(language, actions) {
  const titles = actions.map((entry) => formatTitle(language, entry.action, language.findObject(entry)));
  return titles.find(Boolean) ?? null;
}

/** Returns the title for an `action` whose sentence names no object, from a heading or a table row's label. */
export function createTitleFromLabel(language, action, label) {
  const text = label.replace(SECTION_NUMBER_PATTERN, '');
  const [labelAction] = findActions(language, text);
  const isGeneric = language.genericHeadingPattern.test(text);
  const object = labelAction
    ? language.findObject(labelAction)
    : !isGeneric && language.parseNounPhrase(text);
  const title = formatTitle(language, action, object);
  if (title) return title;
  return language.selfExplanatoryActions.includes(action) ? capitalize(action) : null;
}
