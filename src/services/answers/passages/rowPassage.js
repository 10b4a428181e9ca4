const MIN_TITLE_LENGTH = 2;
const MAX_TITLE_LENGTH = 120;
const MAX_ROW_LENGTH = 900;

const splitItems = (cell) =>
  cell
    .split('\n')
    .map((item) => item.trim())
    .filter(Boolean);
const joinItems = (cell) => splitItems(cell).join(' ');

function formatDataCells({ cells, columnHeaders }, startIndex) {
  return cells.slice(startIndex).flatMap((cell, offset) => {
    const header = joinItems(columnHeaders?.[startIndex + offset] ?? '');
    const text = splitItems(cell).join(', ');
    return text === '' ? [] : { type: 'bullet', text: header ? `${header}: ${text}` : text };
  });
}

/** Causes are paragraphs and remedies are bullets. Where their counts agree, each remedy follows its cause. */
function formatRemedies(cells) {
  const causes = cells
    .slice(0, -1)
    .flatMap(splitItems)
    .map((text) => ({ type: 'paragraph', text }));
  const remedies = splitItems(cells.at(-1)).map((text) => ({ type: 'bullet', text }));
  if (causes.length !== remedies.length) return [...causes, ...remedies];
  return causes.flatMap((cause, index) => [cause, remedies[index]]);
}

function formatRow(row, startIndex, isTroubleshooting) {
  const cells = row.cells.slice(startIndex).filter(Boolean);
  if (cells.length > 1 && isTroubleshooting) return formatRemedies(cells);
  if (row.cells.length - startIndex > 1 && !isTroubleshooting) return formatDataCells(row, startIndex);
  const items = cells.flatMap(splitItems);
  return items.map((text) => ({ type: items.length > 1 ? 'bullet' : 'paragraph', text }));
}

/** Returns the chunk's row, and the adjacent rows that repeat its first cell: further causes of one symptom. */
function collectRows(chunk, sectionChunks) {
  const firstCell = chunk.blocks[0].cells[0];
  const siblings = sectionChunks.filter(
    (other) => other.kind === 'tableRow' && firstCell !== '' && other.blocks[0].cells[0] === firstCell,
  );
  const length = siblings.reduce((sum, other) => sum + other.blocks[0].text.length - firstCell.length, 0);
  return siblings.length > 0 && length <= MAX_ROW_LENGTH ? siblings : [chunk];
}

/** A row that the layout analysis merged with others may be a page long, so only its start is quoted. */
function limitLength(blocks) {
  const getStart = (index) => blocks.slice(0, index).reduce((sum, block) => sum + block.text.length, 0);
  return blocks.filter((_, index) => getStart(index) < MAX_ROW_LENGTH);
}

/** Returns { heading, blocks, sources } for a table row. Its first cell is the heading. */
export function selectRowExcerpt(chunk, sectionChunks) {
  const rowChunks = collectRows(chunk, sectionChunks);
  const [firstCell, ...otherCells] = chunk.blocks[0].cells;
  const hasTitle =
    firstCell.length >= MIN_TITLE_LENGTH && firstCell.length <= MAX_TITLE_LENGTH && otherCells.some(Boolean);
  const isTroubleshooting = chunk.topic === 'troubleshooting';
  const blocks = rowChunks.flatMap((row) => formatRow(row.blocks[0], hasTitle ? 1 : 0, isTroubleshooting));
  return {
    heading: hasTitle ? joinItems(firstCell) : chunk.heading,
    blocks: limitLength(blocks),
    sources: rowChunks.map((row) => ({ pageNumber: row.pageNumber, box: row.blocks[0].box })),
  };
}
