// A push sender with no vendor behind it: it writes each push to pushes.jsonl in the data directory.
// Start the server with HAWSER_PUSH_MODULE=dev/localPushSender.js.
import fs from 'node:fs/promises';
import path from 'node:path';
import { settings } from '#platform/settings.js';

export const pushesFile = () => path.join(settings.dataDir, 'pushes.jsonl');

export const sendPush = (push) => fs.appendFile(pushesFile(), `${JSON.stringify(push)}\n`);
