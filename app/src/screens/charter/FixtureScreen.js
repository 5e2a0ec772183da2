import { useTranslation } from 'react-i18next';
import {
  ActionBar,
  Card,
  Columns,
  joinFacts,
  LoadedScreen,
  Notice,
  Screen,
  Timeline,
  timeText,
} from '../../components';
import { useCancelFixture, useCompleteFixture, useFixture } from '../../hooks/charter';
import { useOpenDocument } from '../../hooks/documents';
import { RecordStatus } from '../../offline/RecordStatus';
import { PartyCard } from '../bids/PartyCard';
import { RecordReviews } from '../companies/RecordReviews';
import { useTicketAction } from '../tickets/Dispute';
import { laycanText, otherSideOf, rateText, routeText } from './charterText';
import { RateCard } from './RateCard';
import { VesselCard } from './VesselCard';
import { VoyageCard } from './VoyageCard';

function Fixture({ fixture, navigation, onRefresh }) {
  const { t } = useTranslation('charter');
  const completeFixture = useCompleteFixture();
  const cancelFixture = useCancelFixture();
  const askSupport = useTicketAction('fixture', fixture);
  const openDocument = useOpenDocument();
  const { id, reference, vessel } = fixture;
  const can = (action) => fixture.actions.includes(action);

  const question = (action) => ({
    title: t(`${action}.title`, { name: vessel.name }),
    message: t(`${action}.message`),
    facts: [
      { label: t('bids:route'), value: routeText(fixture) },
      { label: t('request.laycan'), value: laycanText(fixture) },
      { label: t('offer.rate'), value: rateText(fixture) },
    ],
    confirmLabel: t(`${action}.action`),
  });
  const complete = () => completeFixture(question('complete'), fixture);
  const cancel = () =>
    cancelFixture(
      { ...question('cancel'), reasonLabel: t('bids:reason'), cancelLabel: t('bids:keep'), destructive: true },
      fixture,
    );
  const openRecap = () => openDocument({ path: `/fixtures/${id}/pdf`, name: t('fixture.fileName', { reference }) });

  const openRequest = {
    label: t('bids:openRequest'),
    onPress: () => navigation.navigate('CharterRequest', { id: fixture.requestId }),
  };
  const history = fixture.timeline.map(({ action, at, by, reason }) => ({
    title: t(`status.${action}`),
    time: timeText(at),
    note: joinFacts(by, reason),
    state: action === 'cancelled' ? 'stopped' : 'done',
  }));

  return (
    <Screen
      overline={joinFacts(reference, t('fixture.title'))}
      title={vessel.name}
      onRefresh={onRefresh}
      menu={[
        { ...openRequest, icon: 'compass' },
        askSupport,
        can('cancel') && { label: t('cancel.action'), icon: 'close-circle', destructive: true, onPress: cancel },
      ]}
      footer={
        <ActionBar
          secondary={{ label: t('fixture.pdf'), icon: 'document-text', onPress: openRecap }}
          primary={can('complete') && { label: t('complete.action'), onPress: complete }}
        />
      }
    >
      {fixture.status === 'cancelled' && (
        <Notice tone="grey" title={t('fixture.cancelled')} action={openRequest}>
          {fixture.timeline.find(({ action }) => action === 'cancelled')?.reason}
        </Notice>
      )}
      <Columns
        side={
          <>
            {[otherSideOf(fixture), fixture.side].map((side) => (
              <PartyCard key={side} title={t(`party.${side}`)} party={fixture[side]} contact={fixture.contacts[side]} />
            ))}
            <Card title={t('fixture.history')}>
              <Timeline items={history} />
            </Card>
          </>
        }
      >
        <VoyageCard voyage={fixture} status={<RecordStatus record={fixture} />} />
        <RecordReviews type="fixture" record={fixture} />
        <RateCard title={t('fixture.rate')} deal={fixture} />
        <VesselCard vessel={vessel} />
      </Columns>
    </Screen>
  );
}

export function FixtureScreen({ route, navigation }) {
  const { t } = useTranslation('charter');
  const query = useFixture(route.params.id);
  return (
    <LoadedScreen query={query} title={t('fixture.title')}>
      {(fixture) => <Fixture fixture={fixture} navigation={navigation} onRefresh={query.refetch} />}
    </LoadedScreen>
  );
}
