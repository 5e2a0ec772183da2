/** The bytes of a PDF drawn from plain data, which docs/files.md describes. The libraries load on first use. */
export async function drawPdf(content) {
  const { drawDocument } = await import('./drawDocument.js');
  return drawDocument(content);
}
