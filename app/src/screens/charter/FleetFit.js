import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  IconText,
  joinFacts,
  ListCard,
  ListRow,
  Loaded,
  Section,
  StatusBadge,
} from '../../components';
import { misfitText, vesselText } from './charterText';

/** Each of an owner's vessels against a request: that it fits, or why it does not. */
export function FleetFit({ request, fleet, offers, onOffer, navigation }) {
  const { t } = useTranslation('charter');

  function row(vessel) {
    const fits = vessel.misfits.length === 0;
    const isOffered = offers.some(({ vesselId, status }) => vesselId === vessel.id && status === 'offered');
    const offer = vessel.canOffer && (
      <Button
        kind="secondary"
        compact
        label={t('offer.action')}
        aria-label={t('offer.vessel', vessel)}
        onPress={() => onOffer(vessel.id)}
      />
    );
    return (
      <ListRow
        key={vessel.id}
        title={vessel.name}
        subtitle={vesselText(vessel)}
        action={isOffered ? <StatusBadge status="offered" /> : offer}
      >
        <IconText
          icon={fits ? 'checkmark-circle' : 'close-circle'}
          tone={fits ? 'green' : vessel.canOffer ? 'amber' : 'faint'}
        >
          {joinFacts(fits ? t('fit.fits') : misfitText(vessel, request), vessel.isInvited && t('fit.invited'))}
        </IconText>
      </ListRow>
    );
  }

  return (
    <Section title={t('fit.title')}>
      <Loaded query={fleet}>
        {({ total }) =>
          total > 0 ? (
            <ListCard>{fleet.items.map(row)}</ListCard>
          ) : (
            <EmptyState
              icon="boat"
              title={t('fit.noVessels')}
              action={{ label: t('vessel.add'), onPress: () => navigation.navigate('AddVessel') }}
            />
          )
        }
      </Loaded>
    </Section>
  );
}
