import { useTranslation } from 'react-i18next';
import { Card, joinFacts, Section, shortDayText, Timeline, timeText } from '../../../components';

export function OrderHistory({ steps }) {
  const { t } = useTranslation('orders');
  const items = steps.map(({ action, source, outcome, reference, from, expectedOn, ...step }) => ({
    title: t(`history.${action}`, {
      context: source ?? outcome,
      reference: reference ?? from,
      day: expectedOn && shortDayText(expectedOn),
    }),
    time: timeText(step.at),
    note: joinFacts(step.by, step.reason, step.note, step.contact),
  }));
  return (
    <Section title={t('history.title')}>
      <Card>
        <Timeline items={items} />
      </Card>
    </Section>
  );
}
