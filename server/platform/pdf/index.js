import { Download } from '../http/Download.js';

/** The bytes of a PDF drawn from plain data, which docs/files.md describes. The libraries load on first use. */
export async function drawPdf(content) {
  const { drawDocument } = await import('./drawDocument.js');
  return drawDocument(content);
}

/** A route's answer: the drawn PDF, under `name` and its ending. */
export const pdfDownload = async (name, content) =>
  new Download({ name: `${name}.pdf`, mime: 'application/pdf', body: await drawPdf(content) });
