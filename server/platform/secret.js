import { randomBytes } from 'node:crypto';
import { key, text } from './database/columns.js';
import { defineModel } from './database/defineModel.js';
import { inTransaction } from './database/transaction.js';

const Secret = defineModel('secrets', { name: key(), value: text() }, { timestamps: false });

/** Made at the first start, and kept in the database so that every process and every backup has it. */
export async function loadSigningSecret() {
  const made = { name: 'signing', value: randomBytes(48).toString('base64url') };
  await inTransaction(() => Secret.bulkCreate([made], { ignoreDuplicates: true }));
  return (await Secret.findByPk(made.name)).value;
}
