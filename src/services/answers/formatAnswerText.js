function formatBlock({ type, marker, text }) {
  if (type === 'step' && marker) return `${marker} ${text}`;
  return type === 'step' || type === 'bullet' ? `• ${text}` : text;
}

function formatPassage({ code, heading, blocks }) {
  const title = [code, heading].filter(Boolean).join(': ');
  return [title, ...blocks.map(formatBlock)].filter(Boolean).join('\n');
}

/** Returns an answer's passages as plain text. It is empty for an answer that has none. */
export function formatAnswerText(answer) {
  return answer.passages.map(formatPassage).join('\n\n');
}
