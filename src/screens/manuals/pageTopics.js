/** Returns the change topics after which page text is reloaded. Until a manual is ready, each read page adds text. */
export function getPageTopics(manual) {
  return manual.status === 'ready' ? ['index'] : ['index', 'manuals'];
}
