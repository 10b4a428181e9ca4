// PLACEHOLDER
export async function saveErrorCodes() {}
