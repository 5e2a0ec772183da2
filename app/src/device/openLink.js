import { t } from 'i18next';
import { Linking } from 'react-native';
import { toast } from '../components/overlays/toast';

/** Opens `url` in another app. A tablet may have none for `tel:`, and a phone none for `mailto:`. */
export const openLink = (url) => Linking.openURL(url).catch(() => toast.error(t('outbox:errors.link_unsupported')));
