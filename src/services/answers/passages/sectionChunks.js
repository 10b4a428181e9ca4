// Prose continues past a table this small, which is usually an illustrated step. A longer one ends the passage.
const MAX_EMBEDDED_ROW_COUNT = 3;
const STEP_TITLE_PATTERN = /^(\d\. |(step|schritt|[ée]tape) \d)/i;

function isRow(chunk) {
  return chunk.blocks[0].type === 'tableRow';
}

/** A heading such as "Step 1" belongs to the unnumbered heading before it, whatever their sizes. */
function isSubsection(other, chunk) {
  const [isStepTitle, isChunkStepTitle] = [other, chunk].map(({ heading }) =>
    STEP_TITLE_PATTERN.test(heading ?? ''),
  );
  if (isStepTitle && !isChunkStepTitle && other.pageNumber === chunk.pageNumber) return true;
  return chunk.headingTerms !== '' && other.contextTerms.split('\n').includes(chunk.headingTerms);
}

/** Returns the chunks that follow (step 1) or precede (step -1) `chunk` for as long as `belongs` holds. */
function listNeighbours(chunk, chunksById, step, belongs) {
  const neighbours = [];
  let other = chunksById.get(chunk.id + step);
  while (other?.manualId === chunk.manualId && other.language === chunk.language && belongs(other)) {
    neighbours.push(other);
    other = chunksById.get(other.id + step);
  }
  return neighbours;
}

/** Keeps the neighbours up to the first table that is long or has no prose beyond it. */
function stopAtTable(neighbours) {
  let keptCount = 0;
  for (const [index, neighbour] of neighbours.entries()) {
    if (index - keptCount > MAX_EMBEDDED_ROW_COUNT) break;
    if (!isRow(neighbour)) keptCount = index + 1;
  }
  return neighbours.slice(0, keptCount);
}

/** Returns, in order, the rows of a row's table, or the prose of a chunk's section and its subsections. */
export function collectSectionChunks(chunk, chunksById) {
  const isInSection = (other) => other.sectionNumber === chunk.sectionNumber;
  const [before, after] = [-1, 1].map((step) => {
    if (isRow(chunk))
      return listNeighbours(chunk, chunksById, step, (other) => isInSection(other) && isRow(other));
    const belongs = (other) => isInSection(other) || (step > 0 && isSubsection(other, chunk));
    return stopAtTable(listNeighbours(chunk, chunksById, step, belongs));
  });
  return [...before.reverse(), chunk, ...after];
}
