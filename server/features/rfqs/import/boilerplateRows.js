// Tells a form's headings, totals and signature lines from items that merely lack their quantity.
import { foldText } from '#domain/foldText.js';
import { knownUnit } from '#domain/units.js';
import { cellText, isPlaceholder, startsWithDigit } from '#platform/spreadsheets/index.js';

const TOTAL =
  /^((sub|grand|page)[ -]?)?(totals?|sum|summe|toplam|итого)( (no\.?|number|of|items?|lines?|qty|quantity|amount|pcs|rows))* ?(:.*|\d*)$/i;
const SIGNATURE =
  /^((master|captain|(chief|ch\.?|\d(st|nd|rd)|second|third) (officer|off\.?|mate|engineer|eng\.?|cook)|c\/[oe]|bosun|superintendent|signed|date|name|rank|stamp|notes?|remarks?)('s)?( signature)? ?($|[:_(…]|\.\.)|signature|(prepared|requested|approved|checked|verified|authori[sz]ed|received|reviewed|signed|generated|printed|exported) (by|on|at)\b|page \d|end of |\W*nothing follows)/i;
const COURTESY =
  /^(dear|hello|hi|good (day|morning|afternoon|evening)|please|pls|kindly|thanks?|((best|kind) )?regards|b\.?rgds)\b/i;
const SECTION_WORDS = new Set(
  `deck engine room cabin galley bridge saloon catering electrical safety medical general stationery nautical
  provision provisions bonded bond slop chest fresh frozen dry dairy meat fish fruit fruits vegetables beverages
  store stores spare spares parts consumables equipment items supplies materials products goods tools hand paints
  chemicals cleaning mooring welding ppe lsa ffa fire fighting life saving navigation
  accommodation steward lubricants gases canned groceries bakery spices poultry seafood department dept section miscellaneous misc other others and`.split(
    /\s+/,
  ),
);

const hasNumber = ({ number }) => startsWithDigit(number);
const isCapitals = (text) => text !== text.toLowerCase() && text === text.toUpperCase();
const texts = ({ cells }) => Object.values(cells).map(cellText);

function namesSection(text) {
  if (/:$|^[*=#-]{2}|^(section|group|category|department)\b/i.test(text)) return true;
  const words =
    foldText(text)
      .replace(/^\w{1,3}[.)] /, '')
      .match(/[\p{L}\d]+/gu) ?? [];
  return words.every((word) => SECTION_WORDS.has(word));
}

/** Makes the test for "this row is no item", which learns from the rows that plainly are items. */
export function createBoilerplateTest(drafts) {
  const items = drafts.filter((draft) => hasNumber(draft) && draft.description && !TOTAL.test(draft.description));
  const most = (test) => items.filter(test).length > items.length / 2;
  const itemsAreNumbered = most(({ cells }) => cells.lineNumber !== null);
  const itemsAreInCapitals = most(({ description }) => isCapitals(description));
  const lastItemRow = items.at(-1)?.row ?? Infinity;
  // What follows the last item after an empty row is the form's foot.
  const footRow = drafts.find(({ row }, index) => row > lastItemRow && row > drafts[index - 1].row + 1)?.row;

  return (draft) => {
    const { row, cells, itemCode, description, unit } = draft;
    if (itemCode) return false;
    if (TOTAL.test(description)) return true;
    if (knownUnit(unit)) return !description && !hasNumber(draft);
    if (!description) return !hasNumber(draft) || row >= footRow || !startsWithDigit(cells.lineNumber);
    if (hasNumber(draft)) return row >= lastItemRow && SIGNATURE.test(description);
    if (texts(draft).some((text) => text !== cells.remark && (SIGNATURE.test(text) || TOTAL.test(text)))) return true;
    if (unit || !isPlaceholder(draft.number) || cells.onBoard !== null) return false;
    if (namesSection(description) || COURTESY.test(description)) return true;
    if (itemsAreNumbered) return !startsWithDigit(cells.lineNumber);
    return row >= footRow || (isCapitals(description) && !itemsAreInCapitals && !/\d/.test(description));
  };
}
