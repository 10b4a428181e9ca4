/** Returns a web search for the product's manual. `keywords` is "manual PDF" in the user's language. */
export function createManualSearchUrl({ name, brand, model }, keywords) {
  const query = [brand, model ?? name, keywords].filter(Boolean).join(' ');
  return `https://duckduckgo.com/?q=${encodeURIComponent(query)}`;
}
