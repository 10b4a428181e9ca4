const LIST_MARKER_PATTERN = /^([•·▪■●–-]|\d{1,2}[.)])\s+(.*)$/;

/** Returns the blocks of one page, in reading order. */
export function analyzePageStructure(layout) {
  const heights = layout.lines.map((line) => line.height).sort((first, second) => first - second);
  const bodyHeight = heights[heights.length >> 1];
  const blocks = [];
  let previous = null;
  for (const line of layout.lines) {
    const { text, x, y, width, height } = line;
    const box = { x, y, width, height };
    const listMatch = LIST_MARKER_PATTERN.exec(text);
    const block = blocks[blocks.length - 1];
    const isAdjacent = previous && y > previous.y && y - previous.y < 1.5 * height;
    if (height > 1.15 * bodyHeight) blocks.push({ type: 'heading', text, box, level: 1, isWarning: false });
    else if (listMatch)
      blocks.push({ type: 'listItem', text: listMatch[2], marker: listMatch[1], box, isWarning: false });
    else if (isAdjacent && block.type !== 'heading') {
      block.text += ` ${text}`;
      block.box.height = y + height - block.box.y;
    } else blocks.push({ type: 'paragraph', text, box, isWarning: false });
    previous = line;
  }
  return blocks;
}
