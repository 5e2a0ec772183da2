import { useNavigation } from '@react-navigation/native';
import { newId } from '../device/newId';
import { submitWrite } from '../offline/queue';
import { useWrite } from '../offline/useWrite';
import { useFile } from '../query/useFile';
import { useList } from '../query/useList';
import { documentsService } from '../services/documentsService';

export const useDocuments = (path) => useList(documentsService.list(path));

export const useThumbnail = ({ id, hasThumbnail }) =>
  useFile(hasThumbnail ? documentsService.thumbnail(id) : null).file;

export const useViewedFile = (path, name) => useFile(documentsService.download(path, name));

/** Queues a file for a record. One that the server refuses stays in the queue, to be tried again or removed. */
export const attachFile = (path, file, kind) => submitWrite(documentsService.add(path, { id: newId(), file, kind }));

export const useRemoveDocument = () => useWrite(documentsService.remove);

/** Opens the viewer on an uploaded document, or on `{path, name}` for a PDF that the server draws. */
export function useOpenDocument() {
  const navigation = useNavigation();
  return (document) => {
    const { path, name } = document.path ? document : documentsService.file(document);
    navigation.navigate('Document', { file: path, name });
  };
}
