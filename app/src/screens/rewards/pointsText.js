import { t } from 'i18next';
import { numberText } from '../../components';

/** `−1,240`, or with `plus` also `+20`. */
export const signedText = (points, plus = '') => `${points < 0 ? '−' : plus}${numberText(Math.abs(points))}`;

/** `1,240 points` */
export const pointsText = (count) => t('rewards:points', { count, figure: signedText(count) });

/** `4th` */
export const rankText = (count) => t('rewards:rank', { count, ordinal: true });
