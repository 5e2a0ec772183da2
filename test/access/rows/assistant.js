import { askAssistant } from '#test/assistant.js';
import { row } from '../cast.js';

const PRIVATE_QUESTION = 'Should we go as high as 7.31?';
// signed out, stranger, rival supplier, crew, wrong role
const OWN_THREAD_ONLY = [401, 200, 200, 200, 200];

async function askPrivateQuestion({ owner }) {
  const { threadId } = await askAssistant(owner, PRIVATE_QUESTION);
  return { as: owner, secrets: [PRIVATE_QUESTION, threadId] };
}

export default {
  'GET /assistant': row(OWN_THREAD_ONLY, askPrivateQuestion),
  'DELETE /assistant': row(OWN_THREAD_ONLY, ({ owner }) => ({ as: owner })),
};
