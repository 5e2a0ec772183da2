// An answer is `{source, heading?, text, rows?, note?, links?, suggestions?}`. `text` may have `**bold**` spans, a row is
// `{title, text, link?}`, and a link is `{screen, params?}`.

export const formatPlainText = ({ heading, text, rows = [], note }) =>
  [heading, text.replace(/\*\*(.+?)\*\*/g, '$1'), ...rows.map((row) => `• ${row.title}: ${row.text}`), note]
    .filter(Boolean)
    .join('\n');

/** The `body` and `details` of the assistant's message. `engine` is `built_in`, `model` or `fallback`. */
export function presentReply(answer, { engine, question }) {
  const { source, heading, text, rows = [], note, links = [], suggestions = [] } = answer;
  return {
    body: formatPlainText(answer),
    details: { questionId: question.id, answer: { engine, source, heading, text, rows, note, links, suggestions } },
  };
}
