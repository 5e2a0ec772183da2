import { bandHeight } from './flow.js';
import { COLOURS, PAGE, STYLES } from './look.js';

const GAP = 20;
const TOTALS_WIDTH = 250;
const SIGNATURE_HEIGHT = 56;

const inGroupsOf = (size, items) =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, index) => items.slice(index * size, (index + 1) * size));

/** Cells of equal width side by side, each under its label. */
function labelledCells(flow, items, { across, inset = 0 }, linesOf) {
  const width = (PAGE.width - 2 * inset - GAP * (across - 1)) / across;
  return items.map((item, index) => ({
    x: PAGE.left + inset + index * (width + GAP),
    width,
    lines: [
      ...flow.wrap(item.label?.toUpperCase(), { ...STYLES.overline, lineHeight: 11 }, width),
      ...linesOf(item, width),
    ],
  }));
}

export function drawHeading(flow, { title, reference, subtitle, status }) {
  const [leftWidth, rightWidth] = [310, 185];
  flow.pdf.rect(PAGE.left, flow.y, 36, 4).fill(COLOURS.navy);
  flow.y += 12;
  flow.band([
    {
      x: PAGE.left,
      lines: [...flow.wrap(title, STYLES.title, leftWidth), ...flow.wrap(subtitle, STYLES.soft, leftWidth)],
    },
    {
      x: PAGE.right,
      align: 'right',
      lines: [
        ...flow.wrap(reference, { ...STYLES.reference, lineHeight: STYLES.title.lineHeight }, rightWidth),
        ...flow.wrap(status?.toUpperCase(), STYLES.tableHead, rightWidth),
      ],
    },
  ]);
  flow.y += GAP;
}

export function drawParties(flow, parties) {
  const across = parties.length === 3 ? 3 : 2;
  for (const group of inGroupsOf(across, parties)) {
    flow.band(
      labelledCells(flow, group, { across }, ({ name, lines = [] }, width) => [
        ...flow.wrap(name, STYLES.name, width),
        ...lines.filter(Boolean).flatMap((line) => flow.wrap(line, STYLES.soft, width)),
      ]),
    );
    flow.y += GAP - 4;
  }
}

export function drawFacts(flow, facts) {
  const [inset, padding] = [14, 4];
  const across = [3, 5, 6, 9].includes(facts.length) ? 3 : 4;
  const bands = inGroupsOf(across, facts).map((group) =>
    labelledCells(flow, group, { across, inset }, ({ value }, width) => flow.wrap(value, STYLES.strong, width)),
  );
  const height = bands.reduce((sum, cells) => sum + bandHeight(cells) + 2 * padding, 12);
  flow.makeRoom(height);
  flow.pdf.roundedRect(PAGE.left, flow.y, PAGE.width, Math.min(height, PAGE.bottom - flow.y), 6).fill(COLOURS.well);
  flow.y += 6;
  for (const cells of bands) flow.band(cells, padding);
  flow.y += GAP;
}

/** The last total is the one to pay, and stands out. */
export function drawTotals(flow, totals) {
  const [left, inset] = [PAGE.right - TOTALS_WIDTH, 10];
  const cellsOf = ({ label, value }, labelStyle, valueStyle, right) => {
    const figure = flow.wrap(value, valueStyle, 170);
    return [
      { x: left + inset, lines: flow.wrap(label, labelStyle, TOTALS_WIDTH - 3 * inset - (figure[0]?.width ?? 0)) },
      { x: right, align: 'right', lines: figure },
    ];
  };
  const parts = totals.slice(0, -1).map((total) => cellsOf(total, STYLES.soft, STYLES.figure, PAGE.right));
  const sum = cellsOf(totals.at(-1), STYLES.sumLabel, STYLES.sum, PAGE.right - inset);
  const sumHeight = bandHeight(sum) + 14;

  flow.makeRoom(parts.reduce((height, cells) => height + bandHeight(cells) + 5, sumHeight + 6));
  for (const cells of parts) flow.band(cells, 2.5);
  flow.y += 5;
  flow.makeRoom(sumHeight);
  flow.pdf.roundedRect(left, flow.y, TOTALS_WIDTH, sumHeight, 5).fill(COLOURS.ink);
  flow.band(sum, 7);
  flow.y += 8;
}

export function drawNotes(flow, notes) {
  for (const note of notes) {
    flow.band(
      labelledCells(flow, [note], { across: 1 }, ({ text }, width) => flow.wrap(text, STYLES.text, width)),
      6,
    );
  }
}

/** A line to sign on, with the drawn signature above it where there is one. */
export function drawSignatures(flow, signatures) {
  for (const group of inGroupsOf(2, signatures)) {
    const cells = labelledCells(flow, group, { across: 2 }, ({ name, detail }, width) => [
      ...flow.wrap(name, STYLES.strong, width),
      ...flow.wrap(detail, STYLES.small, width),
    ]);
    flow.makeRoom(SIGNATURE_HEIGHT + bandHeight(cells) + GAP);
    flow.y += 10 + SIGNATURE_HEIGHT;
    cells.forEach(({ x, width }, index) => {
      const { image } = group[index];
      if (image)
        flow.pdf.image(image, x, flow.y - SIGNATURE_HEIGHT, { fit: [width, SIGNATURE_HEIGHT - 2], valign: 'bottom' });
      flow.rule({ colour: COLOURS.ink, from: x, to: x + width });
    });
    flow.band(cells, 4);
  }
}

export function drawPageFeet(flow, { title, reference }) {
  const { count } = flow.pdf.bufferedPageRange();
  const name = flow.wrap([title, reference, 'Made with Hawser'].filter(Boolean).join('  ·  '), STYLES.small, 420);
  for (let page = 0; page < count; page += 1) {
    flow.pdf.switchToPage(page);
    flow.rule({ y: PAGE.foot - 6 });
    flow.draw(name.slice(0, 1), { x: PAGE.left, y: PAGE.foot });
    flow.draw(flow.wrap(`Page ${page + 1} of ${count}`, STYLES.small), { x: PAGE.right, y: PAGE.foot, align: 'right' });
  }
}
