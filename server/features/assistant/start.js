import { flushReplies } from './replies.js';

export default function startAssistant() {
  return flushReplies;
}
