import { channelsOf } from './publish.js';

/** The signed-in sockets of this process, by the channels that they hear. */
export function createListeners() {
  const byChannel = new Map();
  const sessions = new Map();

  function remove(socket) {
    const session = sessions.get(socket);
    if (!session) return;
    sessions.delete(socket);
    for (const channel of session.channels) {
      const sockets = byChannel.get(channel);
      sockets.delete(socket);
      if (sockets.size === 0) byChannel.delete(channel);
    }
  }

  function add(socket, { actor, token }) {
    remove(socket);
    const channels = channelsOf(actor);
    sessions.set(socket, { channels, token });
    for (const channel of channels) {
      byChannel.set(channel, (byChannel.get(channel) ?? new Set()).add(socket));
    }
  }

  return {
    add,
    remove,
    tokenOf: (socket) => sessions.get(socket)?.token,
    findSubscribers: (channels) => new Set(channels.flatMap((channel) => [...(byChannel.get(channel) ?? [])])),
  };
}
