import { useEffect, useRef, useState } from 'react';
import { newId } from '../device/newId';
import { useCall } from '../query/useCall';
import { useRecord } from '../query/useRecord';
import { sendFrame, useFrames, useIsSocketReady } from '../realtime/socket';
import { assistantService } from '../services/assistantService';

// Added to the model's own timeout, for the look-ups and a slow link.
const REPLY_TIMEOUT_SECONDS = 20;

export const useAssistant = () => useRecord(assistantService.get());

export const useClearConversation = () => useCall(assistantService.clear);

/** `sendQuestion(body)` sends a question, as soon as the socket is signed in. `lastAsked` is `{id, body, error?}`. */
export function useAskAssistant(threadId) {
  const [lastAsked, setLastAsked] = useState(null);
  const unsentFrames = useRef([]);
  const isSocketReady = useIsSocketReady();
  useFrames('error', ({ error }) => setLastAsked((question) => question && { ...question, error }));

  useEffect(() => {
    if (isSocketReady) unsentFrames.current.splice(0).forEach((frame) => sendFrame(frame));
  }, [isSocketReady]);

  function sendQuestion(body) {
    const question = { id: newId(), body };
    const frame = { type: 'message', threadId, ...question };
    if (!sendFrame(frame)) unsentFrames.current.push(frame);
    setLastAsked(question);
  }
  return { sendQuestion, lastAsked };
}

/** The question that has no reply in `messages`, as `{id, body, error?, isStored, hasTimedOut}`, or null. */
export function useOpenQuestion(messages, lastAsked, modelTimeoutSeconds) {
  const [timedOutId, setTimedOutId] = useState(null);
  const isStored = !lastAsked || messages.some(({ id }) => id === lastAsked.id);
  const question = isStored ? messages.filter(({ author }) => author === 'user').at(-1) : lastAsked;
  const openId = question && !messages.some(({ questionId }) => questionId === question.id) ? question.id : null;

  useEffect(() => {
    if (!openId) return undefined;
    const timer = setTimeout(() => setTimedOutId(openId), (REPLY_TIMEOUT_SECONDS + (modelTimeoutSeconds ?? 0)) * 1000);
    return () => clearTimeout(timer);
  }, [openId, modelTimeoutSeconds]);

  return openId && { ...question, isStored, hasTimedOut: timedOutId === openId };
}
