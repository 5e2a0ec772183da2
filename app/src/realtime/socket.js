import { useEffect, useEffectEvent } from 'react';
import { create } from 'zustand';
import { serverUrl } from '../config';
import { noteChange, refreshAll } from '../query/staleness';
import { currentToken } from '../session/token';
import { createSocket } from './createSocket';
import { checkConnection } from './online';

const listeners = new Set();

/** Whether the socket is signed in, so that `sendFrame` will go out. */
export const useIsSocketReady = create(() => false);

export const socket = createSocket({
  open: () => new WebSocket(`${serverUrl.replace(/^http/, 'ws')}/api/socket`),
  token: currentToken,
  onFrame(frame) {
    const changedId = frame.linkedId ?? frame.orderId ?? frame.notification?.linkedId ?? frame.threadId;
    if (['changed', 'order', 'notification', 'message'].includes(frame.type)) noteChange(changedId);
    for (const listener of listeners) listener(frame);
  },
  onReadyChange(isReady) {
    useIsSocketReady.setState(isReady);
    checkConnection();
    // No frame is kept for a device that was away, so it reads again what it shows.
    if (isReady) refreshAll();
  },
  // The token may have been replaced since the socket signed in. The next read finds out, and a 401 signs out.
  onSessionEnded: refreshAll,
});

export const sendFrame = socket.send;

/** Calls `onFrame` with each frame of one type, while the component is mounted. */
export function useFrames(type, onFrame) {
  const handleFrame = useEffectEvent((frame) => frame.type === type && onFrame(frame));
  useEffect(() => {
    const listener = (frame) => handleFrame(frame);
    listeners.add(listener);
    return () => listeners.delete(listener);
  }, []);
}
