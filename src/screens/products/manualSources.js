/** The ways to add a manual, with their icons. Their labels are `products:sources.<name>`. */
export const MANUAL_SOURCE_ICONS = { photos: 'camera-outline', file: 'file-pdf-box', link: 'link-variant' };
