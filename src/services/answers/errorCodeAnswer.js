// PLACEHOLDER
export async function answerErrorCodeQuestion() {
  return null;
}
export async function listErrorCodes() {
  return [];
}
