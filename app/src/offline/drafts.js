import { focusManager } from '@tanstack/react-query';
import { create } from 'zustand';
import { workStorage } from '../device/storage';
import { onOtherTabChange } from '../device/tabs';
import { reportStorageError } from './reportStorageError';
import { createShelf } from './shelf';

const SAVE_AFTER_MS = 300;

/** The signed-in user's local drafts, by name. */
export const useDrafts = create(() => ({}));

const unsaved = new Map();
let shelf = null;
let timer = null;

function saveNow() {
  clearTimeout(timer);
  timer = null;
  for (const [name, value] of unsaved) {
    (value === undefined ? shelf.remove(name) : shelf.set(name, value)).catch(reportStorageError);
  }
  unsaved.clear();
}

/** Sets a draft, or with `undefined` removes it. */
export function setDraft(name, value) {
  if (!shelf) return;
  useDrafts.setState({ [name]: value });
  unsaved.set(name, value);
  timer ??= setTimeout(saveNow, SAVE_AFTER_MS);
}

export async function openDrafts(userId) {
  shelf = createShelf(workStorage, `draft:${userId}`);
  const load = async () => useDrafts.setState(Object.fromEntries([...(await shelf.entries()), ...unsaved]), true);
  await load();
  const stops = [focusManager.subscribe(saveNow), onOtherTabChange(`hawser:draft:${userId}:`, load)];

  return () => {
    stops.forEach((stop) => stop());
    saveNow();
    shelf = null;
    useDrafts.setState({}, true);
  };
}
