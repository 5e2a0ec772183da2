import { log } from '#platform/log.js';
import { settings } from '#platform/settings.js';
import { listAudiences } from './audiences.js';
import { answerBuiltIn } from './builtIn/answerBuiltIn.js';
import { answerWithModel } from './model/answerWithModel.js';
import { presentReply } from './presenter.js';

const ERROR_ANSWER = {
  source: 'none',
  text: 'I don’t know: something went wrong while I looked. Ask again, or open a ticket.',
};

/** Answers with the language model if one is set and succeeds, and otherwise with the built-in steps. */
export async function composeReply(actor, question, signal) {
  const audiences = await listAudiences(actor);
  if (settings.assistant) {
    try {
      return presentReply(await answerWithModel(actor, audiences, question, signal), { engine: 'model', question });
    } catch (err) {
      log.warn({ err }, 'The language model failed; using the built-in answer');
    }
  }
  const answer = await answerBuiltIn(actor, audiences, question.body).catch((err) => {
    log.error({ err }, 'The built-in answer failed');
    return ERROR_ANSWER;
  });
  return presentReply(answer, { engine: settings.assistant ? 'fallback' : 'built_in', question });
}
