import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chips, Screen, Toolbar } from '../../components';
import { useColleagues, useInvitations } from '../../hooks/colleagues';
import { useSession } from '../../session/session';
import { ColleagueList, InvitationList } from './colleagueLists';
import { ColleagueSheet } from './ColleagueSheet';
import { InvitationSheet, InviteSheet } from './invitationSheets';

export function ColleaguesScreen({ route, navigation }) {
  const { t } = useTranslation('profile');
  const { user, company } = useSession();
  const isAdmin = user.companyRole === 'admin';
  const colleagues = useColleagues();
  const invitations = useInvitations(isAdmin);
  const [isInviting, setInviting] = useState(false);
  const [openId, setOpenId] = useState(null);

  const tab = isAdmin && route.params?.tab === 'invitations' ? 'invitations' : 'people';
  const showTab = (value) => navigation.setParams({ tab: value });
  const openedIn = (list) => list.items.find(({ id }) => id === openId);
  const [colleague, invitation] = [openedIn(colleagues), openedIn(invitations)];
  const open = ({ id }) => setOpenId(id);
  const close = () => setOpenId(null);
  const invite = () => setInviting(true);

  function showInvitation(id) {
    setInviting(false);
    showTab('invitations');
    setOpenId(id);
  }

  return (
    <Screen
      scroll={false}
      overline={company.name}
      title={t('colleagues.title')}
      actions={[isAdmin && { label: t('invite.title'), icon: 'person-add', primary: true, onPress: invite }]}
    >
      {isAdmin && (
        <Toolbar>
          <Chips
            label={t('colleagues.show')}
            options={[
              { value: 'people', label: t('colleagues.people'), count: colleagues.data && colleagues.total },
              { value: 'invitations', label: t('invite.list'), count: invitations.data && invitations.total },
            ]}
            value={tab}
            onChange={showTab}
          />
        </Toolbar>
      )}
      {tab === 'people' ? (
        <ColleagueList list={colleagues} onOpen={isAdmin ? open : undefined} />
      ) : (
        <InvitationList list={invitations} onOpen={open} invite={invite} />
      )}
      {isInviting && <InviteSheet onDone={showInvitation} onClose={() => setInviting(false)} />}
      {colleague && <ColleagueSheet colleague={colleague} onClose={close} />}
      {invitation && <InvitationSheet invitation={invitation} onClose={close} />}
    </Screen>
  );
}
