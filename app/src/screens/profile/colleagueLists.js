import { useTranslation } from 'react-i18next';
import { Badge, dayText, joinFacts, RecordList } from '../../components';
import { RecordStatus } from '../../offline/RecordStatus';
import { WaitingBadge } from '../../offline/WaitingBadge';
import { useSession } from '../../session/session';
import { placeText } from './placeText';

const vesselOf = ({ companyRole, vesselName }) => (companyRole === 'crew' ? vesselName : null);

export function ColleagueList(list) {
  const { t } = useTranslation('profile');
  const ownId = useSession(({ user }) => user?.id);
  const nameOf = ({ id, name }) => (id === ownId ? t('colleagues.you', { name }) : name);
  const roleOf = ({ id, companyRole }) => (
    <WaitingBadge
      recordId={id}
      fallback={<Badge tone={companyRole === 'admin' ? 'navy' : 'grey'} label={t(`place.${companyRole}`)} />}
    />
  );
  return (
    <RecordList
      {...list}
      label={t('colleagues.title')}
      card={(user) => ({
        icon: vesselOf(user) ? 'boat' : 'person',
        title: nameOf(user),
        subtitle: joinFacts(vesselOf(user), user.email, user.phone),
        trailing: roleOf(user),
      })}
      columns={[
        { title: t('colleagues.name'), flex: 2, render: nameOf, note: ({ email }) => email },
        { title: t('phone'), render: ({ phone }) => phone },
        { title: t('place.vessel'), render: vesselOf },
        { title: t('place.role'), align: 'right', render: roleOf },
      ]}
    />
  );
}

export function InvitationList({ invite, ...list }) {
  const { t } = useTranslation('profile');
  const whomOf = ({ email }) => email ?? t('invite.anyone');
  const expiryOf = ({ expiresAt }) => expiresAt && dayText(expiresAt);
  const stateOf = (invitation) => <RecordStatus record={invitation} status="invited" />;
  return (
    <RecordList
      {...list}
      label={t('invite.list')}
      empty={{
        icon: 'mail',
        title: t('invite.emptyTitle'),
        message: t('invite.emptyMessage'),
        action: { label: t('invite.first'), onPress: invite },
      }}
      card={(invitation) => ({
        icon: invitation.email ? 'mail' : 'link',
        title: whomOf(invitation),
        subtitle: joinFacts(
          placeText(invitation),
          invitation.expiresAt && t('invite.until', { day: expiryOf(invitation) }),
        ),
        trailing: stateOf(invitation),
      })}
      columns={[
        { title: t('invite.for'), flex: 2, render: whomOf },
        { title: t('place.role'), render: placeText },
        { title: t('invite.expires'), render: expiryOf },
        { title: t('invite.state'), align: 'right', render: stateOf },
      ]}
    />
  );
}
