// An index from a person's name, e-mail address or phone number to the users whose stored idempotent answers contain
// it. Deleting an account then searches those users' answers, not the whole table.
import { Op } from 'sequelize';
import { key, uuid } from '../database/columns.js';
import { defineModel } from '../database/defineModel.js';
import { insertRows } from '../database/rowWrites.js';
import { hashText } from '../hashText.js';

const AnswerMention = defineModel(
  'answer_mentions',
  { valueHash: key(), userId: { ...uuid(), primaryKey: true } },
  { timestamps: false },
);

// `requiredBy` and `quoteBy` are dates.
const NAME_FIELD = /^(by|(?!requiredBy|quoteBy)\w+By|(author|uploader|signer|user)Name)$/;
const CONTACT_FIELD = /(email|phone)$/i;

export const isContactField = (field) => CONTACT_FIELD.test(field);

/** A plain `name` is a person's when `parent` has an `email` and, unlike a company, no `countryName`. */
export const isPersonNameField = (parent, field) =>
  NAME_FIELD.test(field) || (field === 'name' && 'email' in parent && !('countryName' in parent));

function collectPersonalValues(parent, values = new Set()) {
  for (const field of Object.keys(parent)) {
    const value = parent[field];
    if (typeof value === 'object' && value !== null) collectPersonalValues(value, values);
    else if (typeof value === 'string' && (isContactField(field) || isPersonNameField(parent, field)))
      values.add(value);
  }
  return values;
}

/** Call it in the transaction that stores `answer` for `userId`. */
export async function indexMentions(userId, answer) {
  // Sorted, so that concurrent writes of one user take their row locks in the same order.
  const valueHashes = [...collectPersonalValues(answer ?? {})].map(hashText).sort();
  await insertRows(
    AnswerMention,
    valueHashes.map((valueHash) => ({ valueHash, userId })),
    { ignoreDuplicates: true },
  );
}

export async function findMentioningUserIds(values) {
  const mentions = await AnswerMention.findAll({ where: { valueHash: values.map(hashText) }, raw: true });
  return [...new Set(mentions.map(({ userId }) => userId))];
}

/** Deletes the entries of `values`, and all entries that point to the answers of `userId`. */
export const deleteMentions = (userId, values) =>
  AnswerMention.destroy({ where: { [Op.or]: [{ userId }, { valueHash: values.map(hashText) }] } });
