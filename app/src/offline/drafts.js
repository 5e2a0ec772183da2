import { focusManager } from '@tanstack/react-query';
import { create } from 'zustand';
import { workStorage } from '../device/storage';
import { onOtherTabChange } from '../device/tabs';
import { reportStorageError } from './reportStorageError';
import { createJsonStore } from './jsonStore';

const SAVE_DELAY_MS = 300;

/** The signed-in user's local drafts, by name. */
export const useDrafts = create(() => ({}));

const unsaved = new Map();
let store = null;
let timer = null;

function flushDrafts() {
  clearTimeout(timer);
  timer = null;
  for (const [name, value] of unsaved) {
    (value === undefined ? store.remove(name) : store.set(name, value)).catch(reportStorageError);
  }
  unsaved.clear();
}

/** Sets a draft, or with `undefined` removes it. */
export function setDraft(name, value) {
  if (!store) return;
  useDrafts.setState({ [name]: value });
  unsaved.set(name, value);
  timer ??= setTimeout(flushDrafts, SAVE_DELAY_MS);
}

export async function openDrafts(userId) {
  store = createJsonStore(workStorage, `draft:${userId}`);
  const load = async () => useDrafts.setState(Object.fromEntries([...(await store.entries()), ...unsaved]), true);
  await load();
  const stops = [focusManager.subscribe(flushDrafts), onOtherTabChange(`hawser:draft:${userId}:`, load)];

  return () => {
    stops.forEach((stop) => stop());
    flushDrafts();
    store = null;
    useDrafts.setState({}, true);
  };
}
