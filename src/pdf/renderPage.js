const JPEG_QUALITY = 0.85;

/** Returns the canvas as a base64 JPEG. */
export function encodeCanvas(canvas) {
  const dataUrl = canvas.toDataURL('image/jpeg', JPEG_QUALITY);
  return dataUrl.slice(dataUrl.indexOf(',') + 1);
}

/** Returns the page as a base64 JPEG with `maxDimension` pixels on its longer side. */
export async function renderPage(pdfjsDocument, pdfjsPage, maxDimension) {
  const { width, height } = pdfjsPage.getViewport({ scale: 1 });
  const viewport = pdfjsPage.getViewport({ scale: maxDimension / Math.max(width, height) });
  const { canvasFactory } = pdfjsDocument;
  const target = canvasFactory.create(
    Math.max(1, Math.round(viewport.width)),
    Math.max(1, Math.round(viewport.height)),
  );
  try {
    // The default intent waits for animation frames, which a hidden WebView does not get.
    await pdfjsPage.render({ canvas: target.canvas, viewport, intent: 'print' }).promise;
    return encodeCanvas(target.canvas);
  } finally {
    canvasFactory.destroy(target);
  }
}
