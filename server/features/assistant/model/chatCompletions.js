import * as z from 'zod/mini';
import { settings } from '#platform/settings.js';

const toolCallSchema = z.looseObject({
  id: z.string(),
  function: z.object({ name: z.string(), arguments: z.string() }),
});

// Loose, because a server's own fields, such as `reasoning_content`, must go back to it with the tool results.
const messageSchema = z.looseObject({ content: z.nullish(z.string()), tool_calls: z.nullish(z.array(toolCallSchema)) });

const completionSchema = z.object({
  choices: z.array(z.object({ message: messageSchema, finish_reason: z.nullish(z.string()) })).check(z.minLength(1)),
});

const INCOMPLETE_REASONS = ['length', 'content_filter'];

/** One non-streaming `POST /chat/completions`. Returns the assistant message, and throws on any failure. */
export async function requestCompletion({ messages, tools, toolChoice, signal }) {
  // The protocol requires `model`; a server that has only one ignores its value.
  const { url, model = 'default', key } = settings.assistant;
  const endpoint = new URL(url);
  endpoint.pathname = endpoint.pathname.replace(/\/?$/, '/chat/completions');
  const response = await fetch(endpoint, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...(key && { authorization: `Bearer ${key}` }) },
    body: JSON.stringify({ model, messages, tools, tool_choice: toolChoice }),
    redirect: 'error',
    signal,
  });
  if (!response.ok) {
    await response.body?.cancel();
    throw new Error(`POST ${endpoint.pathname} returned status ${response.status}`);
  }
  const [{ message, finish_reason: finishReason }] = completionSchema.parse(await response.json()).choices;
  if (INCOMPLETE_REASONS.includes(finishReason))
    throw new Error(`The completion ended with finish_reason ${finishReason}`);
  return message;
}
