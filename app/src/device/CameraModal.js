import dayjs from 'dayjs';
import { CameraView } from 'expo-camera';
import { openSettings } from 'expo-linking';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { Button, EmptyState } from '../components';
import { colors, sizes } from '../theme';
import { pickedFile } from './files';
import { pickDocument } from './pickFiles';

/** The viewfinder. Where the camera is denied or broken it offers the user's files instead. */
export function CameraModal({ isAllowed, onDone }) {
  const { t } = useTranslation('outbox');
  const view = useRef(null);
  const [state, setState] = useState(isAllowed ? 'busy' : 'unavailable');
  const isUnavailable = state === 'unavailable';
  const close = () => onDone(null);
  const giveUp = () => setState('unavailable');

  function shoot() {
    setState('busy');
    const name = `photo-${dayjs().format('YYYY-MM-DD-HHmmss')}.jpg`;
    const keep = ({ uri }) => onDone(pickedFile({ uri, name, mimeType: 'image/jpeg' }));
    return view.current.takePictureAsync({ quality: 0.6 }).then(keep, giveUp);
  }

  async function chooseFile() {
    const file = await pickDocument();
    if (file) onDone(file);
  }

  return (
    <Modal animationType="slide" onRequestClose={close}>
      <SafeAreaProvider>
        <SafeAreaView style={styles.page}>
          {isUnavailable ? (
            <View style={styles.view}>
              <EmptyState
                icon="camera"
                title={t('camera.deniedTitle')}
                message={t('camera.deniedMessage')}
                action={{ label: t('camera.chooseFile'), onPress: chooseFile }}
              />
            </View>
          ) : (
            <CameraView
              ref={view}
              style={styles.view}
              accessibilityLabel={t('camera.title')}
              onCameraReady={() => setState('ready')}
              onMountError={giveUp}
            />
          )}
          <View style={styles.actions}>
            {isUnavailable ? (
              <Button kind="secondary" label={t('camera.openSettings')} onPress={openSettings} />
            ) : (
              <Button label={t('camera.take')} busy={state === 'busy'} onPress={shoot} />
            )}
            <Button kind="secondary" label={t('camera.close')} onPress={close} />
          </View>
        </SafeAreaView>
      </SafeAreaProvider>
    </Modal>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  view: { flex: 1, justifyContent: 'center' },
  actions: { gap: 8, padding: sizes.gutter },
});
