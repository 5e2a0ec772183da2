import { askAssistant } from '#test/assistant.js';

export default async function addAssistantQuestions({ owner, straits }) {
  await askAssistant(owner, 'What does DAP mean?');
  await askAssistant(owner, 'Where is my order for Polar Tern?');
  await askAssistant(straits, 'How do I add launch hire to a quote?');
}
