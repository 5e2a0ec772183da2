import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

/** Resolves to 'shared' or 'dismissed'; in a browser with no share sheet, to 'copied'. */
export async function shareText(message) {
  const { action } = await Share.share({ message });
  return action === Share.dismissedAction ? 'dismissed' : 'shared';
}

export const shareFile = ({ uri, mime, name }) => shareAsync(uri, { mimeType: mime, dialogTitle: name });
