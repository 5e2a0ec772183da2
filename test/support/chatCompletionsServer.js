import { once } from 'node:events';
import http from 'node:http';
import { json } from 'node:stream/consumers';

const buildCompletion = (message, finishReason) => ({
  body: {
    object: 'chat.completion',
    choices: [{ index: 0, message: { role: 'assistant', ...message }, finish_reason: finishReason }],
  },
});

export const buildTextResponse = (content, finishReason = 'stop') => buildCompletion({ content }, finishReason);

/** Each of `calls` is `[name, argumentsJson]`. */
export function buildToolResponse(...calls) {
  const toolCalls = calls.map(([name, argumentsJson], index) => ({
    id: `call_${index}`,
    type: 'function',
    function: { name, arguments: argumentsJson },
  }));
  return buildCompletion({ content: null, tool_calls: toolCalls }, 'tool_calls');
}

export const NO_RESPONSE = Symbol('no response');

/**
 * A scripted stand-in for a chat-completions server. After `script(...responses)`, requests get those responses, each
 * `{status?, body}`, in order; the last one repeats. `script` returns the array in which the requests are recorded.
 */
export async function startChatCompletionsServer() {
  let responses = [];
  let requests = [];
  const server = http.createServer(async (request, response) => {
    // A client that times out may abort while its body is being read.
    const body = await json(request).catch(() => null);
    if (!body) return;
    requests.push({ method: request.method, url: request.url, headers: request.headers, body });
    const scripted = responses[requests.length - 1] ?? responses.at(-1);
    if (scripted === NO_RESPONSE) return;
    response
      .writeHead(scripted.status ?? 200, { 'content-type': 'application/json' })
      .end(JSON.stringify(scripted.body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}/v1`,
    script(...scriptedResponses) {
      responses = scriptedResponses;
      requests = [];
      return requests;
    },
    stop() {
      server.close();
      server.closeAllConnections();
    },
  };
}
