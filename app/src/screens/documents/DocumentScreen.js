import { useTranslation } from 'react-i18next';
import { DOCUMENT_TYPES } from '#domain/documents.js';
import { EmptyState, Loaded, Screen } from '../../components';
import { shareFile } from '../../device/share';
import { Platform } from 'react-native';
import { useViewedFile } from '../../hooks/documents';
import { sizeText } from './sizeText';
import { Viewer } from './Viewer';

// The address can be edited, and the call carries the session, so it must stay a plain path under the API.
const API_PATH = /^(\/[\w-]+)+$/;
const HANDOVER = Platform.OS === 'web' ? { text: 'download', icon: 'download' } : { text: 'share', icon: 'share' };

function NothingToShow() {
  const { t } = useTranslation('documents');
  return <EmptyState icon="document" title={t('viewer.cannotShow')} message={t('viewer.wrongLink')} />;
}

function FileScreen({ path, name }) {
  const { t } = useTranslation('documents');
  const { file, ...query } = useViewedFile(path, name);
  const canShow = file?.mime in DOCUMENT_TYPES;
  return (
    <Screen
      title={name}
      overline={canShow ? sizeText(file.size) : t('viewer.title')}
      scroll={false}
      actions={[
        canShow && {
          icon: HANDOVER.icon,
          label: t(`viewer.${HANDOVER.text}`),
          primary: true,
          onPress: () => shareFile(file),
        },
      ]}
    >
      <Loaded query={{ ...query, data: file }}>
        {() => (canShow ? <Viewer key={file.uri} file={file} /> : <NothingToShow />)}
      </Loaded>
    </Screen>
  );
}

export function DocumentScreen({ route }) {
  const { t } = useTranslation('documents');
  const { file: path, name = t('viewer.title') } = route.params ?? {};
  if (API_PATH.test(path)) return <FileScreen path={path} name={name} />;
  return (
    <Screen title={t('viewer.title')}>
      <NothingToShow />
    </Screen>
  );
}
