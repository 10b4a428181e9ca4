// A Line is { text, marker, left, right, top, bottom, size, font, order, box }. Its edges are upright and in
// the page's own unit; `order` is its index in the layout, and `box` its position on the displayed page.

const BOX_PRECISION = 1e4;
const MAX_LEVEL_SHIFT = 0.45;

export function getCenterY(item) {
  return (item.top + item.bottom) / 2;
}

export function compareByCenterY(first, second) {
  return first.top + first.bottom - second.top - second.bottom || first.left - second.left;
}

export function getLast(items) {
  return items[items.length - 1];
}

export function computeQuantile(values, fraction) {
  const sortedValues = [...values].sort((first, second) => first - second);
  return sortedValues[Math.min(sortedValues.length - 1, Math.floor(sortedValues.length * fraction))];
}

export function computeShare(items, predicate) {
  return items.length === 0 ? 0 : items.filter(predicate).length / items.length;
}

export function measureBounds(lines) {
  const bounds = { left: Infinity, right: -Infinity, top: Infinity, bottom: -Infinity };
  for (const line of lines) {
    bounds.left = Math.min(bounds.left, line.left);
    bounds.right = Math.max(bounds.right, line.right);
    bounds.top = Math.min(bounds.top, line.top);
    bounds.bottom = Math.max(bounds.bottom, line.bottom);
  }
  return bounds;
}

export function uniteBoxes(boxes) {
  if (boxes.length === 1) return boxes[0];
  const { left, right, top, bottom } = measureBounds(
    boxes.map(({ x, y, width, height }) => ({ left: x, right: x + width, top: y, bottom: y + height })),
  );
  const round = (value) => Math.round(value * BOX_PRECISION) / BOX_PRECISION;
  return { x: round(left), y: round(top), width: round(right - left), height: round(bottom - top) };
}

export function overlapsHorizontally(first, second) {
  return first.left < second.right && second.left < first.right;
}

export function isOnSameLevel(first, second) {
  return (
    Math.abs(getCenterY(first) - getCenterY(second)) <= MAX_LEVEL_SHIFT * Math.min(first.size, second.size)
  );
}

/** Splits `items` before each item for which `startsGroup(item, currentGroup)` holds. */
export function splitIntoGroups(items, startsGroup) {
  const groups = [];
  for (const item of items) {
    if (groups.length === 0 || startsGroup(item, getLast(groups))) groups.push([item]);
    else getLast(groups).push(item);
  }
  return groups;
}

/** Groups lines that are sorted by compareByCenterY into levels (shared baselines), each from left to right. */
export function groupIntoLevels(lines) {
  const levels = splitIntoGroups(lines, (line, level) => !isOnSameLevel(level[0], line));
  for (const level of levels) level.sort((first, second) => first.left - second.left);
  return levels;
}

/** Joins two lines of one level. The longer one gives the font and the vertical position. */
export function joinLines(first, second) {
  const secondText = second.marker ? `${second.marker} ${second.text}` : second.text;
  return {
    ...(first.text.length >= second.text.length ? first : second),
    text: `${first.text} ${secondText}`,
    marker: first.marker,
    left: first.left,
    right: Math.max(first.right, second.right),
    order: second.order,
    box: uniteBoxes([first.box, second.box]),
  };
}
