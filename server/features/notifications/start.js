export { loadPushSender as default } from './push.js';
