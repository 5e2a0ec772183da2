import { COLOURS, PAGE } from './look.js';
import { createTypesetter, heightOf } from './typesetter.js';

// A band lower than this moves to the next page whole; a taller one is cut between its lines.
const TALLEST_KEPT_TOGETHER = 300;

export const bandHeight = (cells) => Math.max(0, ...cells.map(({ lines }) => heightOf(lines)));

/** The pen that moves down the pages. Everything is drawn as bands of cells, each `{lines, x, width, align}`. */
export function createFlow(pdf) {
  const flow = { pdf, ...createTypesetter(pdf), y: PAGE.top, onNewPage: null };

  function newPage() {
    pdf.addPage();
    flow.y = PAGE.top;
    flow.onNewPage?.();
  }

  flow.makeRoom = (height) => {
    if (flow.y + height > PAGE.bottom) newPage();
  };

  flow.rule = ({ colour = COLOURS.line, thickness = 0.5, from = PAGE.left, to = PAGE.right, y = flow.y } = {}) =>
    pdf.moveTo(from, y).lineTo(to, y).lineWidth(thickness).stroke(colour);

  flow.band = (cells, padding = 0) => {
    const height = bandHeight(cells) + 2 * padding;
    flow.makeRoom(height <= TALLEST_KEPT_TOGETHER ? height : 60);
    flow.y += padding;
    let rest = cells;
    while (flow.y + bandHeight(rest) > PAGE.bottom) {
      rest = rest.map((cell) => {
        let room = PAGE.bottom - flow.y;
        const fitting = cell.lines.filter(({ style }) => (room -= style.lineHeight) >= 0);
        flow.draw(fitting, { ...cell, y: flow.y });
        return { ...cell, lines: cell.lines.slice(fitting.length) };
      });
      newPage();
      flow.y += padding;
    }
    for (const cell of rest) flow.draw(cell.lines, { ...cell, y: flow.y });
    flow.y += bandHeight(rest) + padding;
  };

  return flow;
}
