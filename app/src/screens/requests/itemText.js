import { itemCodeLabel } from '#domain/itemCodes.js';
import { joinFacts, Text } from '../../components';

/** A row's subtitle: an item's code, if it has one, and then the facts. */
export function codedNote(code, ...facts) {
  const rest = joinFacts(...facts);
  if (!code) return rest;
  return (
    <>
      <Text mono>{itemCodeLabel(code)}</Text>
      {rest && ` · ${rest}`}
    </>
  );
}

/** The buyer's own words are kept beside the catalogue's name. */
export const lineNote = ({ itemCode, name, description, remark }, ...facts) =>
  codedNote(itemCode, description !== name && description, remark, ...facts);

/** An item's name in which `16 mm` is never broken over two lines. */
export const nameText = (name) => name.replace(/(\d) (?=[a-z]{1,3}\b)/gi, '$1\u00a0');
