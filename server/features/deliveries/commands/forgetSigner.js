import { foldText } from '#domain/foldText.js';
import { Receipt } from '#models/deliveries.js';
import { selectRows } from '#platform/database/connection.js';

const NO_SIGNER = { signerName: null, signature: null };

/**
 * Takes a user's name and signature off every receipt, before their account is emptied. On a supplier's phone or a
 * colleague's they signed without their account, so there it is their name that finds them.
 * A name counts only on the company's own purchases, or a supplier could wipe a ship's signature by taking it.
 */
export async function forgetSigner({ id, name, companyId }) {
  await Receipt.update(NO_SIGNER, { where: { createdById: id, source: 'ship' } });
  if (!companyId) return;
  const signed = await selectRows(
    `SELECT r.id, r."signerName" FROM receipts r JOIN orders o ON o.id = r."orderId"
     WHERE o."buyerId" = $companyId AND r."signerName" IS NOT NULL`,
    { companyId },
  );
  const wordsOf = (text) =>
    ` ${foldText(text)
      .split(/[\s,.()/]+/)
      .join(' ')
      .trim()} `;
  const theirs = signed.filter(({ signerName }) => wordsOf(signerName).includes(wordsOf(name)));
  await Receipt.update(NO_SIGNER, { where: { id: theirs.map((receipt) => receipt.id) } });
}
