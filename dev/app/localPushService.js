// A PushService with no vendor behind it: it raises a push for each new entry of the in-app list.
// Build with HAWSER_PUSH_SERVICE=dev/app/localPushService.js.
import { newId } from '../../app/src/device/newId';
import { client } from '../../app/src/services/client';
import { useSession } from '../../app/src/session/session';

const POLL_INTERVAL_MS = 3000;
// A browser has real notifications, and a permission to deny. On a phone the listeners alone are told.
const { Notification } = globalThis;

const token = `local-${newId()}`;
const receivers = new Set();
const openers = new Set();
let timer;

const listenWith = (listeners) => (listener) => {
  listeners.add(listener);
  return () => listeners.delete(listener);
};

function raise(notification) {
  for (const listener of receivers) listener(notification);
  if (!Notification) return;
  const shown = new Notification(notification.title, { body: notification.body, tag: notification.id });
  shown.onclick = () => openers.forEach((listener) => listener(notification));
}

function watchList(userId) {
  let known;
  async function pollList() {
    if (useSession.getState().user?.id !== userId) return clearInterval(timer);
    const list = await client.request({ path: '/notifications' }).catch(() => null);
    if (!list) return;
    const fresh = list.items.filter(({ id, readAt }) => known && !known.has(id) && !readAt);
    known = new Set(list.items.map(({ id }) => id));
    fresh.reverse().forEach(raise);
  }
  clearInterval(timer);
  timer = setInterval(pollList, POLL_INTERVAL_MS);
  return pollList();
}

export const pushService = {
  async register() {
    const isAllowed = !Notification || (await Notification.requestPermission()) === 'granted';
    if (!isAllowed) return { permission: 'denied', token: null };
    await watchList(useSession.getState().user?.id);
    return { permission: 'granted', token };
  },
  onReceive: listenWith(receivers),
  onOpen: listenWith(openers),
};
