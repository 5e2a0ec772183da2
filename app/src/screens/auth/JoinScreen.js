import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, Card, dayText, Facts, Loaded, Notice } from '../../components';
import { useAcceptInvitation, useInvitation } from '../../hooks/auth';
import { pendingLink } from '../../navigation/pendingLink';
import { useSession } from '../../session/session';
import { useSignOut } from '../../session/useSignOut';
import { placeText } from '../profile/placeText';
import { AuthLayout, OtherWay } from './AuthLayout';

function NewcomerActions({ invitation, comeBackAfter }) {
  const { t } = useTranslation('auth');
  const navigation = useNavigation();
  return (
    <>
      <Button
        label={t('signIn.toSignUp')}
        onPress={comeBackAfter(() => navigation.navigate('SignUp', { email: invitation.email ?? undefined }))}
      />
      <OtherWay
        question={t('signUp.known')}
        label={t('signUp.toSignIn')}
        onPress={comeBackAfter(() => navigation.popTo('SignIn'))}
      />
    </>
  );
}

function UserActions({ code, comeBackAfter }) {
  const { t } = useTranslation('auth');
  const { user, company } = useSession();
  const { send, error } = useAcceptInvitation();
  const signOut = useSignOut();
  return (
    <>
      {error && <Notice tone="red">{error.message}</Notice>}
      {company ? (
        <Notice>{t('join.hasCompany', { company: company.name })}</Notice>
      ) : (
        <Button label={t('join.submit')} onPress={() => send(code)} />
      )}
      <OtherWay
        question={t('setup.signedInAs', { email: user.email })}
        label={t('action.signOut')}
        onPress={comeBackAfter(signOut)}
      />
    </>
  );
}

export function JoinScreen({ route, navigation }) {
  const { t } = useTranslation('auth');
  const { code } = route.params;
  const query = useInvitation(code);
  const Actions = useSession(({ user }) => user) ? UserActions : NewcomerActions;

  const comeBackAfter = (leave) => () => {
    pendingLink.set(`/join/${code}`);
    return leave();
  };

  return (
    <AuthLayout
      title={query.data ? t('join.title', { company: query.data.companyName }) : t('profile:invite.invitation')}
      compact
    >
      <Loaded query={query}>
        {(invitation) => (
          <>
            <Card title={t('profile:invite.invitation')}>
              <Facts
                items={[
                  { label: t('profile:invite.for'), value: invitation.email },
                  { label: t('profile:place.role'), value: placeText(invitation) },
                  { label: t('profile:invite.expires'), value: dayText(invitation.expiresAt) },
                ]}
              />
            </Card>
            <Actions {...{ code, invitation, comeBackAfter }} />
          </>
        )}
      </Loaded>
      <Button
        kind="secondary"
        label={t(query.data ? 'join.notNow' : 'action.goBack')}
        onPress={() => navigation.goBack()}
      />
    </AuthLayout>
  );
}
