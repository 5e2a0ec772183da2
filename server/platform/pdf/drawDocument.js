import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import { smallPng } from '../files/images.js';
import { createFlow } from './flow.js';
import {
  drawFacts,
  drawHeading,
  drawNotes,
  drawPageFeet,
  drawParties,
  drawSignatures,
  drawTotals,
} from './sections.js';
import { drawTable } from './table.js';

/** Lets a caller list everything, and leaves out what a record does not have. */
const having = (key, items = []) => items.filter((item) => item && (item[key] ?? '') !== '');

const withDrawableImage = async (signature) => ({
  ...signature,
  image: signature.image && (await smallPng(signature.image)),
});

export async function drawDocument(content) {
  const { title, reference, table } = content;
  const [facts, totals] = [having('value', content.facts), having('value', content.totals)];
  const signatures = await Promise.all(having('label', content.signatures).map(withDrawableImage));
  const pdf = new PDFDocument({
    size: 'A4',
    margin: 0,
    font: null,
    bufferPages: true,
    lang: 'en-GB',
    displayTitle: true,
    info: { Title: [title, reference].filter(Boolean).join(' '), Creator: 'Hawser' },
  });
  const flow = createFlow(pdf);

  drawHeading(flow, content);
  drawParties(flow, having('name', content.parties));
  if (facts.length) drawFacts(flow, facts);
  if (table) await drawTable(flow, table);
  if (totals.length) drawTotals(flow, totals);
  drawNotes(flow, having('text', content.notes));
  drawSignatures(flow, signatures);
  drawPageFeet(flow, content);
  pdf.end();
  return buffer(pdf);
}
