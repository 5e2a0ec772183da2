// The tied port call of a sent request, for the buyer's and the supplier's screens.
import { t } from 'i18next';
import { isDiverted } from '#domain/portCalls.js';
import { Notice, timeText } from '../../components';

/** ETA and ETD as `Facts` items. Empty without a tied call, or when the call is at another port. */
export function getScheduleFacts(request) {
  if (!request.portCall || isDiverted(request)) return [];
  return ['eta', 'etd'].map((name) => ({
    label: t(`requests:field.${name}`),
    value: timeText(request.portCall[name]),
  }));
}

/** The `title` and `message` that warn of a diverted call while the request can be quoted or ordered from, else null. */
export function getDiversionWarning(request) {
  const { actions, side, vessel, portName, portCall } = request;
  if (!isDiverted(request) || !(actions.includes('quote') || actions.includes('order'))) return null;
  return {
    title: t('requests:diverted.title', { vessel: vessel.name, port: portCall.portName }),
    message: t(`requests:diverted.${side}`, { formerPort: portName }),
  };
}

export function DiversionNotice({ request }) {
  const warning = getDiversionWarning(request);
  return warning && <Notice title={warning.title}>{warning.message}</Notice>;
}
