// PLACEHOLDER
export async function saveUpkeepSuggestions() {}
