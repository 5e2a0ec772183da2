import { LineBreaker } from 'linebreak';
import { fontFinder } from './fonts.js';

const LOOKALIKES = { '⌀': 'Ø' };
const UNPRINTED = /(?!\n)[\p{Cc}\p{Default_Ignorable_Code_Point}]/gu;

const isMono = (font) => font.startsWith('mono');
const MONO_PITCH = 0.6;
// The monospaced font's ligatures are for program code, and looking for them took most of a document's time.
const MONO_FEATURES = { calt: false, ccmp: false, locl: false, mark: false, mkmk: false };

export const heightOf = (lines) => lines.reduce((height, { style }) => height + style.lineHeight, 0);

function* breakableParts(paragraph) {
  const breaker = new LineBreaker(paragraph);
  let start = 0;
  for (let next = breaker.nextBreak(); next; next = breaker.nextBreak()) {
    yield paragraph.slice(start, next.position);
    start = next.position;
  }
}

/** Wraps and draws text whose characters may each need another font, which pdfkit's own wrapping cannot do. */
export function createTypesetter(pdf) {
  const fontFor = fontFinder(pdf);

  function printable(character, face) {
    const forms = [character, LOOKALIKES[character] ?? character.normalize('NFKC')];
    return forms.find((form) => [...form].every((part) => fontFor(face, part))) ?? '□';
  }

  function measure(text, style) {
    const runs = [];
    for (const character of text) {
      const font = fontFor(style.face, character) ?? style.face;
      if (runs.at(-1)?.font === font) runs.at(-1).text += character;
      else runs.push({ font, text: character });
    }
    for (const run of runs) {
      const natural = isMono(run.font)
        ? MONO_PITCH * style.size * run.text.length
        : pdf.font(run.font, style.size).widthOfString(run.text);
      run.width = natural + style.spacing * run.text.length;
    }
    return { runs, style, width: runs.reduce((width, run) => width + run.width, 0) };
  }

  function wrapParagraph(paragraph, style, width) {
    const whole = measure(paragraph, style);
    if (whole.width <= width) return [whole];
    const fits = (text) => measure(text.trimEnd(), style).width <= width;
    const lines = [''];
    for (const part of breakableParts(paragraph)) {
      for (const piece of fits(part) ? [part] : part) {
        if (!lines.at(-1) || fits(lines.at(-1) + piece)) lines[lines.length - 1] += piece;
        else lines.push(piece);
      }
    }
    return lines.map((line) => measure(line.trimEnd(), style));
  }

  /** The measured lines of a text, each at most `width` wide. An absent text has none. */
  function wrap(value, style, width = Infinity) {
    const text = String(value ?? '')
      .normalize('NFC')
      .replace(/[^\S\n]/g, ' ')
      .replace(UNPRINTED, '')
      .trim();
    if (!text) return [];
    return text
      .replace(/[^\n -~]/gu, (character) => printable(character, style.face))
      .replace(/\n\s*\n/g, '\n\n')
      .split('\n')
      .flatMap((paragraph) => wrapParagraph(paragraph, style, width));
  }

  function draw(lines, { x, y, width = 0, align }) {
    let top = y;
    for (const { runs, style, width: lineWidth } of lines) {
      let left = align === 'right' ? x + width - lineWidth : x;
      const options = { lineBreak: false, baseline: 'alphabetic', characterSpacing: style.spacing };
      pdf.fillColor(style.colour);
      for (const run of runs) {
        pdf.font(run.font, style.size).text(run.text, left, top + style.lineHeight * 0.76, {
          ...options,
          features: isMono(run.font) ? { ...MONO_FEATURES } : undefined,
        });
        left += run.width;
      }
      top += style.lineHeight;
    }
  }

  return { wrap, draw };
}
