// The outline of one letter takes about this many numbers of pdf.js's path data.
const PATH_LENGTH_PER_GLYPH = 150;

function getAreaScale(matrix) {
  return matrix ? Math.abs(matrix[0] * matrix[3] - matrix[1] * matrix[2]) : 1;
}

/** An image fills the unit square, so its area is the area scale of the current transformation. */
function sumImageAreas(OPS, { fnArray, argsArray }) {
  const savedScales = [];
  let scale = 1;
  let area = 0;
  fnArray.forEach((operator, index) => {
    switch (operator) {
      case OPS.save:
        savedScales.push(scale);
        break;
      case OPS.paintFormXObjectBegin:
        savedScales.push(scale);
        scale *= getAreaScale(argsArray[index][0]);
        break;
      case OPS.restore:
      case OPS.paintFormXObjectEnd:
        scale = savedScales.pop() ?? 1;
        break;
      case OPS.transform:
        scale *= getAreaScale(argsArray[index]);
        break;
      case OPS.paintImageXObject:
      case OPS.paintImageMaskXObject:
      case OPS.paintInlineImageXObject:
        area += scale;
        break;
    }
  });
  return area;
}

function sumFilledPathLengths(OPS, { fnArray, argsArray }) {
  const fillOperators = [OPS.fill, OPS.eoFill, OPS.fillStroke, OPS.eoFillStroke];
  return argsArray
    .filter((operands, index) => fnArray[index] === OPS.constructPath && fillOperators.includes(operands[0]))
    .reduce((sum, [, [pathData]]) => sum + (pathData?.length ?? 0), 0);
}

/**
 * Returns what a page draws besides its text layer: `imageCoverage` is the share of the page under images,
 * and `outlineGlyphCount` is how many letters its filled shapes could be, if text was converted to outlines.
 */
export async function measurePageGraphics({ OPS }, pdfjsPage) {
  const operatorList = await pdfjsPage.getOperatorList();
  const { width, height } = pdfjsPage.getViewport({ scale: 1 / pdfjsPage.userUnit });
  return {
    imageCoverage: Math.min(1, sumImageAreas(OPS, operatorList) / (width * height)),
    outlineGlyphCount: Math.round(sumFilledPathLengths(OPS, operatorList) / PATH_LENGTH_PER_GLYPH),
  };
}
