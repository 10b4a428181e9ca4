const FRACTION_PRECISION = 1e4;

export const roundFraction = (value) => Math.round(value * FRACTION_PRECISION) / FRACTION_PRECISION;

/** Returns the box of page fractions after the page is turned clockwise by `rotation` degrees. */
export function rotateBox({ x, y, width, height }, rotation) {
  if (rotation === 90) return { x: 1 - y - height, y: x, width: height, height: width };
  if (rotation === 180) return { x: 1 - x - width, y: 1 - y - height, width, height };
  if (rotation === 270) return { x: y, y: 1 - x - width, width: height, height: width };
  return { x, y, width, height };
}

/** Reverses rotateBox. */
export function unrotateBox(box, rotation) {
  const { x, y, width, height } = rotateBox(box, (360 - rotation) % 360);
  return {
    x: roundFraction(x),
    y: roundFraction(y),
    width: roundFraction(width),
    height: roundFraction(height),
  };
}

export function rotateSize({ width, height }, rotation) {
  return rotation % 180 === 0 ? { width, height } : { width: height, height: width };
}

/** Returns the share of `box` that `otherBox` covers. */
export function measureOverlap(box, otherBox) {
  const width = Math.min(box.x + box.width, otherBox.x + otherBox.width) - Math.max(box.x, otherBox.x);
  const height = Math.min(box.y + box.height, otherBox.y + otherBox.height) - Math.max(box.y, otherBox.y);
  return width > 0 && height > 0 ? (width * height) / (box.width * box.height) : 0;
}
