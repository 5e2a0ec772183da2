import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { createColleague, createOwner } from '#test/accounts.js';
import { askAssistant } from '#test/assistant.js';
import {
  buildTextResponse,
  buildToolResponse,
  NO_RESPONSE,
  startChatCompletionsServer,
} from '#test/chatCompletionsServer.js';
import { placeOrder } from '#test/supply.js';
import { useSingleProcessServer } from '#test/useServer.js';
import { createVessel } from '#test/vessels.js';
import { settings } from '#platform/settings.js';
import { flushReplies } from '../replies.js';

const model = await startChatCompletionsServer();
useSingleProcessServer({
  HAWSER_ASSISTANT_URL: model.url,
  HAWSER_ASSISTANT_MODEL: 'test-model',
  HAWSER_ASSISTANT_KEY: 'test-key',
});
afterAll(model.stop);

let trade;
beforeAll(async () => {
  trade = await placeOrder();
});

/** The content of the tool message that results when the model makes one call for `account`. */
async function readToolResult(account, name, argumentsJson) {
  const requests = model.script(buildToolResponse([name, argumentsJson]), buildTextResponse('Done.'));
  await askAssistant(account, 'Look it up');
  return requests[1].body.messages.at(-1).content;
}

describe('the chat-completions client', () => {
  it('sends the model, the key, the question and the tools', async () => {
    const requests = model.script(buildTextResponse('Hello.'));
    await askAssistant(await createOwner(), 'Hi');
    expect(requests).toMatchObject([
      {
        method: 'POST',
        url: '/v1/chat/completions',
        headers: { authorization: 'Bearer test-key' },
        body: {
          model: 'test-model',
          messages: [{ role: 'system' }, { role: 'user', content: 'Hi' }],
          tools: expect.arrayContaining([
            {
              type: 'function',
              function: {
                name: 'orders',
                description: expect.any(String),
                parameters: expect.objectContaining({ type: 'object' }),
              },
            },
          ]),
        },
      },
    ]);
  });

  it('answers each tool call under its id', async () => {
    const requests = model.script(
      buildToolResponse(['orders', '{"vessel":"Polar Tern","state":null}'], ['help', '{"query":"laycan"}']),
      buildTextResponse('Done.'),
    );
    await askAssistant(trade.owner, 'Two things');
    expect(requests[1].body.messages.slice(-3)).toMatchObject([
      {
        role: 'assistant',
        tool_calls: [
          { id: 'call_0', type: 'function' },
          { id: 'call_1', type: 'function' },
        ],
      },
      { role: 'tool', tool_call_id: 'call_0', content: expect.stringContaining(trade.order.reference) },
      { role: 'tool', tool_call_id: 'call_1', content: expect.stringContaining('Laydays and cancelling') },
    ]);
  });

  it('sends the earlier turns', async () => {
    const owner = await createOwner();
    const requests = model.script(buildTextResponse('First reply'));
    await askAssistant(owner, 'First');
    await askAssistant(owner, 'Second');
    expect(requests[1].body.messages.slice(1).map(({ content }) => content)).toEqual([
      'First',
      'First reply',
      'Second',
    ]);
  });
});

describe('a reply by the model', () => {
  it('is marked as such and links to the record that it names', async () => {
    const text = `${trade.order.reference} is placed.`;
    model.script(buildToolResponse(['orders', '{}']), buildTextResponse(text));
    expect(await askAssistant(trade.owner, 'Where is it?')).toMatchObject({
      body: text,
      answer: { engine: 'model', links: [{ screen: 'Order', params: { id: trade.order.id } }] },
    });
  });

  it('is marked as unanswered when the model does not know', async () => {
    model.script(buildTextResponse("I don't know the weather."));
    expect((await askAssistant(trade.owner, 'Weather?')).answer.source).toBe('none');
  });
});

describe('a tool call', () => {
  it('does not reach another company’s order', async () => {
    const argumentsJson = JSON.stringify({ reference: trade.order.reference });
    expect(await readToolResult(await createOwner(), 'orders', argumentsJson)).toMatch(/^I found no orders/);
  });

  it('gives crew an order without its prices', async () => {
    const crew = await createColleague(trade.owner, 'crew', trade.order.vesselId);
    const content = await readToolResult(crew, 'orders', '{"details":true}');
    expect(content).toContain(trade.order.reference);
    expect(content).not.toMatch(/USD|12\.50/);
  });

  it.each([
    ['a tool of another role', 'inbox', '{}'],
    ['an inherited property as its name', 'constructor', '{}'],
    ['malformed JSON', 'orders', '{"vessel":'],
    ['an undeclared argument', 'orders', '{"companyId":"other"}'],
  ])('with %s returns an error to the model', async (_name, toolName, argumentsJson) => {
    expect(await readToolResult(trade.owner, toolName, argumentsJson)).toMatch(/^Error:/);
  });
});

describe('the built-in answer', () => {
  const FALLBACK = { body: expect.stringContaining('Deadweight tonnage'), answer: { engine: 'fallback' } };

  it.each([
    ['returns status 500', { status: 500, body: { error: { message: 'Out of memory' } } }],
    ['returns another shape', { body: { choices: [] } }],
    ['returns no text', buildTextResponse(' ')],
    ['is cut off', buildTextResponse('Deadweight is', 'length')],
  ])('is given when the model %s', async (_name, response) => {
    model.script(response);
    expect(await askAssistant(trade.owner, 'What is DWT?')).toMatchObject(FALLBACK);
  });

  it('is given when the model still calls tools after the last round', async () => {
    const requests = model.script(buildToolResponse(['orders', '{}']));
    expect(await askAssistant(trade.owner, 'What is DWT?')).toMatchObject(FALLBACK);
    expect(requests.map(({ body }) => body.tool_choice)).toEqual(['auto', 'auto', 'auto', 'auto', 'none']);
  });

  it('is given when the model times out', async ({ onTestFinished }) => {
    const { timeoutSeconds } = settings.assistant;
    onTestFinished(() => Object.assign(settings.assistant, { timeoutSeconds }));
    settings.assistant.timeoutSeconds = 0.1;
    model.script(NO_RESPONSE);
    expect(await askAssistant(trade.owner, 'What is DWT?')).toMatchObject(FALLBACK);
  });

  it('is given at shutdown', async () => {
    const requests = model.script(NO_RESPONSE);
    const reply = askAssistant(trade.owner, 'Define DWT');
    await expect.poll(() => requests.at(-1)?.body.messages.at(-1).content).toBe('Define DWT');
    await flushReplies();
    expect(await reply).toMatchObject(FALLBACK);
  });
});

it('holds no transaction open while the model is working', async () => {
  const requests = model.script(NO_RESPONSE);
  const reply = askAssistant(trade.owner, 'A slow question');
  await expect.poll(() => requests.at(-1)?.body.messages.at(-1).content).toBe('A slow question');
  await expect(createVessel(trade.owner, { name: 'Skua' })).resolves.toMatchObject({ name: 'Skua' });
  await flushReplies();
  await reply;
});
