import { useTranslation } from 'react-i18next';
import { listingFits } from '#domain/charter.js';
import {
  ActionBar,
  Card,
  Columns,
  dayText,
  joinLines,
  ListCard,
  ListRow,
  Loaded,
  LoadedScreen,
  Notice,
  Row,
  Screen,
  Section,
  Stack,
  Text,
} from '../../components';
import { useCharterRequests, useListing, useWithdrawListing } from '../../hooks/charter';
import { RecordStatus } from '../../offline/RecordStatus';
import { useSession } from '../../session/session';
import { PartyCard } from '../bids/PartyCard';
import { Remark } from '../bids/Remark';
import { cargoText, laycanText, routeText } from './charterText';
import { FittingCargoes } from './FittingCargoes';
import { InviteButton } from './InviteButton';
import { VesselCard } from './VesselCard';

function FittingRequests({ listing, navigation }) {
  const { t } = useTranslation('charter');
  const requests = useCharterRequests({ status: 'open' });
  const fitting = requests.items.filter(
    (request) => request.actions.includes('invite') && listingFits(listing, request),
  );

  function row(request) {
    const open = () => navigation.navigate('CharterRequest', { id: request.id });
    return (
      <ListRow
        key={request.id}
        title={routeText(request)}
        subtitle={joinLines(cargoText(request), laycanText(request))}
        action={
          <InviteButton
            {...{ request, listing }}
            spokenLabel={t('invite.cargo', { cargo: request.cargo })}
            onInvited={open}
          />
        }
        onPress={open}
      />
    );
  }

  return (
    <Section title={t('invite.yourRequests')}>
      <Loaded query={requests}>
        {() =>
          fitting.length > 0 ? (
            <ListCard>{fitting.map(row)}</ListCard>
          ) : (
            <Text tone="soft">{t('invite.noRequestFits')}</Text>
          )
        }
      </Loaded>
    </Section>
  );
}

function Listing({ listing, navigation, onRefresh }) {
  const { t } = useTranslation('charter');
  const withdraw = useWithdrawListing();
  const { id, vessel, owner } = listing;
  const canInvite = useSession(({ company }) => company?.roles.includes('charterer') && company.id !== owner.id);
  const question = {
    title: t('listing.withdrawTitle', { name: vessel.name }),
    message: t('listing.withdrawMessage'),
    confirmLabel: t('listing.withdraw'),
    destructive: true,
  };

  return (
    <Screen
      overline={t('listing.title')}
      title={vessel.name}
      onRefresh={onRefresh}
      footer={
        listing.actions.includes('edit') ? (
          <ActionBar
            secondary={{ label: t('bids:withdraw'), onPress: () => withdraw(question, listing) }}
            primary={{ label: t('listing.edit'), onPress: () => navigation.navigate('ListingEditor', { id }) }}
          />
        ) : (
          canInvite && (
            <ActionBar
              primary={{
                label: t('request.new'),
                onPress: () => navigation.navigate('CharterRequestEditor', { listingId: id }),
              }}
            />
          )
        )
      }
    >
      {listing.status === 'open' && !listing.isOnMarket && <Notice>{t('listing.hidden')}</Notice>}
      <Columns
        side={
          <>
            <VesselCard vessel={vessel} deskColumns={2} />
            <PartyCard title={t('party.owner')} party={owner} />
          </>
        }
      >
        <Card>
          <Row align="start">
            <Stack gap={2} grow>
              <Text variant="overline">{t('listing.openPort')}</Text>
              <Text variant="title">{listing.openPortName}</Text>
              <Text tone="soft">{t('listing.from', { day: dayText(listing.openDate) })}</Text>
            </Stack>
            <RecordStatus record={listing} />
          </Row>
          <Remark label={t('listing.ownersNote')}>{listing.note}</Remark>
        </Card>
        {listing.actions.includes('edit') && <FittingCargoes listing={listing} navigation={navigation} />}
        {canInvite && <FittingRequests listing={listing} navigation={navigation} />}
      </Columns>
    </Screen>
  );
}

export function ListingScreen({ route, navigation }) {
  const { t } = useTranslation('charter');
  const query = useListing(route.params.id);
  return (
    <LoadedScreen query={query} title={t('listing.title')}>
      {(listing) => <Listing listing={listing} navigation={navigation} onRefresh={query.refetch} />}
    </LoadedScreen>
  );
}
