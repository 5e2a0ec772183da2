import { t } from 'i18next';
import { toast } from '../components/overlays/toast';
import { recordError } from '../device/crashReports';

export function reportStorageError(error) {
  recordError(error);
  toast.error(t('outbox:errors.storage_full'));
}
