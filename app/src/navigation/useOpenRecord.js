import { useNavigation } from '@react-navigation/native';
import { useCallback, useContext } from 'react';
import { DirectoryContext } from './DirectoryContext';

/** Opens the record that a notification, a message or a list on Home points at. */
export function useOpenRecord() {
  const navigation = useNavigation();
  const { screenByRecordType } = useContext(DirectoryContext);
  return useCallback(
    (linkedType, linkedId) => {
      const screen = screenByRecordType.get(linkedType);
      if (screen) navigation.navigate(screen, linkedId ? { id: linkedId } : undefined);
      else console.error(`No screen opens a record of type ${linkedType}`);
    },
    [navigation, screenByRecordType],
  );
}
