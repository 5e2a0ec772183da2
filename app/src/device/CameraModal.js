import dayjs from 'dayjs';
import { CameraView } from 'expo-camera';
import { openSettings } from 'expo-linking';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { Button, EmptyState, ModalToastHost, useModalDismissal } from '../components';
import { colors, sizes } from '../theme';
import { pickDocument } from './pickFiles';
import { preparePhoto } from './preparePhoto';

/** The viewfinder. Where the camera is denied or broken it offers the user's files instead. */
export function CameraModal({ isAllowed, onDone }) {
  const { t } = useTranslation('outbox');
  const view = useRef(null);
  const [state, setState] = useState(isAllowed ? 'busy' : 'unavailable');
  const isUnavailable = state === 'unavailable';
  const { modalProps, dismissThen } = useModalDismissal();
  const finishWith = (file) => dismissThen(() => onDone(file));
  const close = () => finishWith(null);
  const giveUp = () => setState('unavailable');

  async function takePicture() {
    setState('busy');
    try {
      const picture = await view.current.takePictureAsync({ quality: 0.9 });
      finishWith(await preparePhoto({ ...picture, fileName: `photo-${dayjs().format('YYYY-MM-DD-HHmmss')}.jpg` }));
    } catch {
      giveUp();
    }
  }

  async function chooseFile() {
    const file = await pickDocument();
    if (file) finishWith(file);
  }

  return (
    <Modal
      animationType="slide"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={close}
      {...modalProps}
    >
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
              <Button label={t('camera.take')} busy={state === 'busy'} onPress={takePicture} />
            )}
            <Button kind="secondary" label={t('camera.close')} onPress={close} />
          </View>
        </SafeAreaView>
      </SafeAreaProvider>
      <ModalToastHost />
    </Modal>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  view: { flex: 1, justifyContent: 'center' },
  actions: { gap: 8, padding: sizes.gutter },
});
