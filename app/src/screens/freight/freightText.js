import { t } from 'i18next';
import { isShipmentOverdue } from '#domain/shipments.js';
import { deviceToday, joinFacts, quantityText, shortDayText, timeText } from '../../components';

export const MODE_ICONS = { ocean: 'boat', air: 'airplane', road: 'bus', rail: 'train' };

export const routeText = ({ originName, destinationName }) => `${originName} → ${destinationName}`;

export const containersText = ({ containerCount, containerType }) =>
  containerType && `${containerCount} × ${t(`freight:container.${containerType}`)}`;

/** `2 × 40′ high cube · 38,000 kg` or `100 kg · 1.2 m³` */
export const loadText = (load) =>
  joinFacts(
    containersText(load),
    quantityText(load.weightKg, 'kg'),
    load.volumeM3 && quantityText(load.volumeM3, 'm3'),
  );

export const transitText = ({ transitDays }) =>
  t(transitDays === 0 ? 'freight:quote.sameDay' : 'bids:days', { count: transitDays });

export const servicesText = (services) => services.map((service) => t(`freight:service.${service}`)).join(', ');

/** The best that is known of when a shipment arrives, as a fact: what happened, else the ETA, else the quote's promise. */
export function arrivalFact({ status, deliveredAt, eta, expectedOn }) {
  if (deliveredAt) return { label: t('status.delivered'), value: timeText(deliveredAt) };
  if (['cancelled', 'closed'].includes(status)) return null;
  const value = eta ? timeText(eta) : shortDayText(expectedOn);
  if (isShipmentOverdue({ status, eta, expectedOn }, deviceToday()))
    return { label: t('freight:shipment.wasDue'), value, tone: 'amber' };
  return { label: t(eta ? 'freight:shipment.eta' : 'freight:shipment.expected'), value };
}

export const otherSideOf = ({ side }) => (side === 'shipper' ? 'forwarder' : 'shipper');
