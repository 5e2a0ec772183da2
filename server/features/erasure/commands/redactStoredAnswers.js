import { Op } from 'sequelize';
import { FORMER_USER } from '#features/accounts/commands/emptyAccount.js';
import { containsText } from '#platform/database/textSearch.js';
import {
  deleteMentions,
  findMentioningUserIds,
  isContactField,
  isPersonNameField,
} from '#platform/http/answerMentions.js';
import { forgetAnswersOf, IdempotentAnswer } from '#platform/http/idempotency.js';

// Only fields that identify a person change, so a user named "placed" or "Polar Tern" alters no status or vessel.
function redactAnswer(answerJson, { name: names, email: emails, phone: phones }) {
  const redacted = JSON.parse(answerJson, function redactField(field, value) {
    if ((emails.includes(value) || phones.includes(value)) && isContactField(field)) return null;
    return names.includes(value) && isPersonNameField(this, field) ? FORMER_USER : value;
  });
  return JSON.stringify(redacted);
}

/**
 * Deletes the stored answers of `userId`, and removes `personalDetails` from other users' answers. Those are kept,
 * because a retry of their write would otherwise be applied twice.
 */
export async function redactStoredAnswers(userId, personalDetails) {
  await forgetAnswersOf(userId);
  const values = Object.values(personalDetails).flat();
  const primaryKeys = await IdempotentAnswer.findAll({
    where: {
      userId: await findMentioningUserIds(values),
      [Op.or]: values.map((value) => containsText('answer', JSON.stringify(value))),
    },
    attributes: ['userId', 'key'],
    raw: true,
  });
  // One at a time, because an answer can be megabytes long.
  for (const where of primaryKeys) {
    const stored = await IdempotentAnswer.findOne({ where });
    await stored?.update({ answer: redactAnswer(stored.answer, personalDetails) });
  }
  await deleteMentions(userId, values);
}
