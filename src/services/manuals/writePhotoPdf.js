// PDF libraries and expo-print hold every image in memory, and 200 photos take about 150 MB.
// A PDF embeds JPEG data unchanged, so this writer appends one page at a time.

const PAGE_LONG_SIDE_POINTS = 842;
const CATALOG_ID = 1;
const PAGE_TREE_ID = 2;
const OBJECTS_PER_PAGE = 3;

const getPageId = (pageIndex) => PAGE_TREE_ID + 1 + pageIndex * OBJECTS_PER_PAGE;

function createObjectWriter(fileStore, outputPath) {
  const objectOffsets = [];
  let byteLength = 0;

  async function append(content) {
    const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
    await fileStore.appendBytes(outputPath, bytes);
    byteLength += bytes.length;
  }

  return {
    appendHeader: () => append('%PDF-1.4\n'),
    /** Objects are numbered from 1, in the order of the calls. */
    async appendObject(entries, stream = null) {
      objectOffsets.push(byteLength);
      const opening = `${objectOffsets.length} 0 obj\n<< ${entries}`;
      if (stream === null) return append(`${opening} >>\nendobj\n`);
      await append(`${opening} /Length ${stream.length} >>\nstream\n`);
      await append(stream);
      return append('\nendstream\nendobj\n');
    },
    appendTrailer() {
      const size = objectOffsets.length + 1;
      const entries = objectOffsets.map((offset) => `${String(offset).padStart(10, '0')} 00000 n \n`);
      return append(
        `xref\n0 ${size}\n0000000000 65535 f \n${entries.join('')}` +
          `trailer\n<< /Size ${size} /Root ${CATALOG_ID} 0 R >>\nstartxref\n${byteLength}\n%%EOF\n`,
      );
    },
  };
}

async function appendPage({ fileStore, imageProcessor }, writer, pageId, imagePath) {
  const { width, height } = await imageProcessor.getImageSize(imagePath);
  const scale = PAGE_LONG_SIDE_POINTS / Math.max(width, height);
  const [pageWidth, pageHeight] = [width, height].map((pixels) => (pixels * scale).toFixed(2));
  await writer.appendObject(
    `/Type /Page /Parent ${PAGE_TREE_ID} 0 R /MediaBox [0 0 ${pageWidth} ${pageHeight}] ` +
      `/Contents ${pageId + 1} 0 R /Resources << /XObject << /Photo ${pageId + 2} 0 R >> >>`,
  );
  await writer.appendObject('', `${pageWidth} 0 0 ${pageHeight} 0 0 cm /Photo Do`);
  await writer.appendObject(
    `/Type /XObject /Subtype /Image /Width ${width} /Height ${height} ` +
      '/ColorSpace /DeviceRGB /BitsPerComponent 8 /Filter /DCTDecode',
    await fileStore.readRange(imagePath, 0, await fileStore.getFileSize(imagePath)),
  );
}

/** Writes a PDF with one page for each of `imagePaths`, which are RGB JPEG files. */
export async function writePhotoPdf(context, imagePaths, outputPath) {
  const writer = createObjectWriter(context.fileStore, outputPath);
  const pageReferences = imagePaths.map((_, pageIndex) => `${getPageId(pageIndex)} 0 R`);
  await writer.appendHeader();
  await writer.appendObject(`/Type /Catalog /Pages ${PAGE_TREE_ID} 0 R`);
  await writer.appendObject(`/Type /Pages /Count ${imagePaths.length} /Kids [${pageReferences.join(' ')}]`);
  for (const [pageIndex, imagePath] of imagePaths.entries()) {
    await appendPage(context, writer, getPageId(pageIndex), imagePath);
  }
  await writer.appendTrailer();
}
