export const COLOURS = {
  ink: '#0A0A0A',
  soft: '#4B5563',
  faint: '#6B6F78',
  line: '#E5E7EB',
  well: '#F1F3F5',
  navy: '#0033A0',
  paper: '#FFFFFF',
};

/** A4, in points. */
export const PAGE = { left: 44, right: 551, width: 507, top: 46, bottom: 780, foot: 802 };

const style = (face, size, colour, more) => ({ face, size, colour, lineHeight: size * 1.38, spacing: 0, ...more });

export const STYLES = {
  title: style('title', 26, COLOURS.ink, { lineHeight: 31 }),
  reference: style('monoStrong', 12, COLOURS.navy),
  overline: style('strong', 6.5, COLOURS.faint, { spacing: 0.8 }),
  tableHead: style('strong', 6.5, COLOURS.ink, { spacing: 0.6 }),
  name: style('strong', 11, COLOURS.ink),
  text: style('text', 9, COLOURS.ink),
  strong: style('strong', 9, COLOURS.ink),
  soft: style('text', 9, COLOURS.soft),
  small: style('text', 7.5, COLOURS.soft),
  figure: style('mono', 8.5, COLOURS.ink),
  sumLabel: style('strong', 9.5, COLOURS.paper, { lineHeight: 15 }),
  sum: style('monoStrong', 11, COLOURS.paper, { lineHeight: 15 }),
};
