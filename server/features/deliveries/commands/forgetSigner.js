import { Op } from 'sequelize';
import { foldText } from '#domain/foldText.js';
import { User } from '#models/accounts.js';
import { Receipt } from '#models/deliveries.js';
import { selectRows } from '#platform/database/connection.js';

const NO_SIGNER = { signerName: null, signature: null };

const SIGNED_RECEIPTS_QUERY = `
  SELECT r.id, r."signerName", r."createdById" FROM receipts r JOIN orders o ON o.id = r."orderId"
  WHERE o."buyerId" = $companyId AND r."signerName" IS NOT NULL`;

const normaliseWords = (text) => ` ${foldText(text)} `.replace(/[\s,.()/]+/g, ' ');

const containsName = (text, name) => normaliseWords(text).includes(normaliseWords(name));

/** Whether a `receipt` that bears `name` was signed by `colleague`, who has a fuller name or entered it with the same. */
function isSignedByNamesake(receipt, name, colleague) {
  if (!containsName(colleague.name, name) || !containsName(receipt.signerName, colleague.name)) return false;
  const hasFullerName = !containsName(name, colleague.name);
  return hasFullerName || colleague.id === receipt.createdById;
}

/**
 * Takes a user's name and signature off every receipt, before their account is emptied. On a supplier's phone or a
 * colleague's they signed without their account, so there it is their name that finds them.
 * A name counts only on the company's own purchases, or a supplier could wipe a ship's signature by taking it.
 */
export async function forgetSigner({ id, name, companyId }) {
  await Receipt.update(NO_SIGNER, { where: { createdById: id, source: 'ship' } });
  if (!companyId) return;
  const colleagues = await User.findAll({ where: { companyId, id: { [Op.ne]: id } }, attributes: ['id', 'name'] });
  const receipts = (await selectRows(SIGNED_RECEIPTS_QUERY, { companyId }))
    .filter(({ signerName }) => containsName(signerName, name))
    .filter((receipt) => !colleagues.some((colleague) => isSignedByNamesake(receipt, name, colleague)));
  await Receipt.update(NO_SIGNER, { where: { id: receipts.map((receipt) => receipt.id) } });
}
