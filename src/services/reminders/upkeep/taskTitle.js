import { findAllMatches } from './patterns.js';

const CLAUSE_BOUNDARY_PATTERN = /[,;:.!?•]|\s[-–]\s/;
const SECTION_NUMBER_PATTERN = /^[\d.\s]+/;
const QUOTATION_MARK_PATTERN = /["“”„«»]/g;
const MAX_OBJECT_WORD_COUNT = 5;
const MAX_TITLE_LENGTH = 60;

export function countWords(text) {
  return text.split(/\s+/).filter((word) => /\w/.test(word)).length;
}

function capitalize(text) {
  return text[0].toUpperCase() + text.slice(1);
}

function splitClauses(text) {
  return text.replace(QUOTATION_MARK_PATTERN, '').replace(/\s+/g, ' ').split(CLAUSE_BOUNDARY_PATTERN);
}

/**
 * Returns the upkeep verbs of `text`, each with the rest of its clause. The first is the one that an interval
 * at `position` belongs to: the last verb before it, or else the first one after it.
 */
export function findActions(language, text, position = 0) {
  const actions = language.actions
    .flatMap(({ value, pattern }) => findAllMatches(pattern, text).map((match) => ({ action: value, match })))
    .sort((first, second) => first.match.index - second.match.index)
    .map(({ action, match: { 0: verb, index } }) => ({
      action,
      verb,
      index,
      textBefore: splitClauses(text.slice(0, index)).pop(),
      textAfter: splitClauses(text.slice(index + verb.length))[0],
    }));
  const precedingActions = actions.filter(({ index }) => index < position).reverse();
  return [...precedingActions, ...actions.filter(({ index }) => index >= position)];
}

function findLabelObject(language, label) {
  const text = label.replace(SECTION_NUMBER_PATTERN, '');
  const [labelAction] = findActions(language, text);
  if (labelAction) return language.findObject(labelAction);
  return language.genericHeadingPattern.test(text) ? null : language.parseNounPhrase(text);
}

/**
 * Returns a title such as "Clean the filter" for the first of `actions`, or null if nothing says what it acts
 * on. In "check the filter and clean it" another action names the object; failing that, `label` does.
 */
export function createTaskTitle(language, actions, label) {
  const [{ action }] = actions;
  const isSelfExplanatory = language.selfExplanatoryActions.includes(action);
  const objects = actions.map(language.findObject);
  const object = [...objects, findLabelObject(language, label)].find(
    (candidate) => candidate && countWords(candidate) <= MAX_OBJECT_WORD_COUNT,
  );
  if (!object) return isSelfExplanatory ? capitalize(action) : null;
  const title = capitalize(language.formatTitle(action, object));
  return title.length <= MAX_TITLE_LENGTH ? title : null;
}
