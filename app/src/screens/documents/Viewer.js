import { fromByteArray } from 'base64-js';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, EmptyState, IconButton, Row, Text } from '../../components';
import { readBytes } from '../../device/files';
import { WebView } from '../../device/WebView';

// A phone's WebView takes only text, and not 20 MB of it at once.
const PART_BYTES = 768 * 1024;
const ZOOM_FACTORS = [1, 1.5, 2, 3, 4];

/** Shows a downloaded PDF or image in the server's viewer page, which is handed the bytes and never the session. */
export function Viewer({ file }) {
  const { t } = useTranslation('documents');
  const view = useRef(null);
  const [place, setPlace] = useState(null);
  const [failure, setFailure] = useState(null);
  const [zoomStep, setZoomStep] = useState(0);
  const post = (message) => view.current?.post(JSON.stringify(message));

  async function handOver() {
    const bytes = await readBytes(file);
    for (let start = 0; start < bytes.length; start += PART_BYTES) {
      post({ type: 'part', base64: fromByteArray(bytes.subarray(start, start + PART_BYTES)) });
    }
    post({ type: 'show', mime: file.mime, name: file.name });
    setZoomStep(0);
  }

  function hear(text) {
    const message = JSON.parse(text);
    if (message.type === 'ready') handOver().catch(() => setFailure('damaged'));
    if (message.type === 'page') setPlace(message);
    if (message.type === 'failed') setFailure(message.reason);
  }

  function zoomTo(step) {
    setZoomStep(step);
    post({ type: 'zoom', factor: ZOOM_FACTORS[step] });
  }

  if (failure) {
    return (
      <EmptyState
        icon="document"
        title={t('viewer.cannotShow')}
        message={t(`viewer.${failure}`)}
        action={{ label: t('action.retry'), onPress: () => setFailure(null) }}
      />
    );
  }
  const isClosest = zoomStep === ZOOM_FACTORS.length - 1;
  return (
    <>
      <Card flush style={styles.paper}>
        <WebView
          ref={view}
          path="/viewer/index.html"
          title={file.name}
          onMessage={hear}
          onError={() => setFailure('unreachable')}
        />
      </Card>
      <Row style={styles.controls}>
        <Text variant="small" role="status" grow>
          {place ? t('viewer.page', { page: place.page, pages: place.pages }) : t('viewer.opening')}
        </Text>
        {zoomStep > 0 && <IconButton icon="remove" label={t('viewer.zoomOut')} onPress={() => zoomTo(zoomStep - 1)} />}
        {place && (
          <IconButton
            icon={isClosest ? 'contract' : 'add'}
            label={t(isClosest ? 'viewer.fit' : 'viewer.zoomIn')}
            onPress={() => zoomTo(isClosest ? 0 : zoomStep + 1)}
          />
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  paper: { flex: 1 },
  controls: { minHeight: 56, paddingBottom: 12 },
});
