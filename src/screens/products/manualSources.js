/** The ways to add a manual, with their icons. Their labels are `products:sources.<name>`. */
export const MANUAL_SOURCE_ICONS = { photos: 'camera-outline', file: 'file-pdf-box', link: 'link-variant' };

/** Any file can be picked, since a PDF with no extension has no MIME type; its signature is checked instead. */
export function pickAnyFile({ filePicker }) {
  return filePicker.pickDocument({ mimeTypes: ['*/*'] });
}
