import { getStringAsync, setStringAsync } from 'expo-clipboard';

/** Resolves to whether the text was copied. */
export const copyText = (text) => setStringAsync(text);

/** Resolves to '' when the clipboard is empty or the user does not allow pasting. */
export const pasteText = () => getStringAsync().catch(() => '');
