// A badly converted PDF can print a note box across the body text. Drawing order still tells the two apart.
import { compareByCenterY, splitIntoGroups } from './geometry.js';

// Distances are in font sizes.
const MIN_OVERLAP_HEIGHT = 0.3;
const MIN_OVERLAP_WIDTH = 3;
const MAX_FLOW_STEP = 2.5;
const MAX_SIZE_DIFFERENCE = 0.05;

const MAX_LOOKAHEAD = 6;
const MIN_COLLISION_COUNT = 2;

function collides(first, second) {
  const height = Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top);
  const width = Math.min(first.right, second.right) - Math.max(first.left, second.left);
  return (
    height >= MIN_OVERLAP_HEIGHT * first.size &&
    width >= MIN_OVERLAP_WIDTH * first.size &&
    first.size !== second.size
  );
}

function listCollisions(lines) {
  const collisions = [];
  for (let index = 0; index < lines.length; index += 1) {
    for (let next = index + 1; next < Math.min(lines.length, index + MAX_LOOKAHEAD); next += 1) {
      if (collides(lines[index], lines[next])) collisions.push([lines[index], lines[next]]);
    }
  }
  return collisions;
}

/** A flow is a run of lines of one size that are drawn one below the other. */
function groupIntoFlows(lines) {
  return splitIntoGroups(
    [...lines].sort((first, second) => first.order - second.order),
    (line, flow) => {
      const previous = flow[flow.length - 1];
      const step = (line.top - previous.top) / line.size;
      return (
        step < -MIN_OVERLAP_HEIGHT ||
        step > MAX_FLOW_STEP ||
        Math.abs(line.size / previous.size - 1) > MAX_SIZE_DIFFERENCE
      );
    },
  );
}

/** Returns `lines` as layers to be read one after the other: the body, then each flow that is drawn across it. */
export function separateOverlays(lines) {
  const collisions = lines[0]?.font === null ? [] : listCollisions(lines);
  if (collisions.length < MIN_COLLISION_COUNT) return [lines];
  const overlays = groupIntoFlows(lines).filter((flow) => {
    const isDrawnAcross = (line, other) => flow.includes(line) && other.order < flow[0].order;
    const count = collisions.filter(
      ([first, second]) => isDrawnAcross(first, second) || isDrawnAcross(second, first),
    ).length;
    return count >= Math.min(MIN_COLLISION_COUNT, flow.length);
  });
  const overlayLines = new Set(overlays.flat());
  return [
    lines.filter((line) => !overlayLines.has(line)),
    ...overlays.map((flow) => flow.sort(compareByCenterY)),
  ];
}
