import { t } from 'i18next';

export const sizeText = (bytes) =>
  bytes < 1000 * 1024
    ? t('documents:kilobytes', { size: Math.ceil(bytes / 1024) })
    : t('documents:megabytes', { size: (bytes / 1024 / 1024).toFixed(1) });
