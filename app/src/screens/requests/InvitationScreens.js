import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Loaded, Screen, Skeleton } from '../../components';
import { useJoinRequest, useRequestInvitation } from '../../hooks/requests';
import { pendingLink } from '../../navigation/pendingLink';
import { useSession } from '../../session/session';
import { AuthLayout } from '../auth/AuthLayout';

export function JoinRequestScreen({ route, navigation }) {
  const { t } = useTranslation('requests');
  const { status, answer, error, retry } = useJoinRequest(route.params.code);
  const id = answer?.rfqId;
  const home = { label: t('invitation.home'), onPress: () => navigation.navigate('Home') };

  useEffect(() => {
    if (id) navigation.replace('Request', { id });
  }, [id, navigation]);

  const states = {
    sent: { icon: 'hourglass', title: t('invitation.earlyTitle'), message: t('invitation.earlyMessage'), action: home },
    waiting: { icon: 'cloud-offline', title: t('state.offline'), message: t('invitation.waiting'), action: home },
    refused: {
      icon: 'link',
      title: t('invitation.refusedTitle'),
      message: error?.status === 404 ? t('invitation.unknown') : error?.message,
      action: { label: t('action.retry'), onPress: retry },
      secondary: home,
    },
  };
  return (
    <Screen width="form" title={t('invitation.title')}>
      {status && !id ? <EmptyState {...states[status]} /> : <Skeleton rows={3} />}
    </Screen>
  );
}

function Welcome({ route, navigation }) {
  const { t } = useTranslation('requests');
  const { code } = route.params;
  const invitation = useRequestInvitation(code);
  const enterBy = (screen) => () => {
    pendingLink.set(`/invited/${encodeURIComponent(code)}/join`);
    navigation.navigate(screen);
  };

  return (
    <AuthLayout title={t('invitation.title')}>
      {invitation.error?.status === 404 ? (
        <EmptyState icon="link" title={t('invitation.refusedTitle')} message={t('invitation.unknown')} />
      ) : (
        <Loaded query={invitation}>
          {({ buyerName, takesQuotes }) => (
            <EmptyState
              icon="document-text"
              title={t(takesQuotes ? 'invitation.from' : 'invitation.ended', { buyerName })}
              message={t(takesQuotes ? 'invitation.message' : 'invitation.endedMessage')}
              action={takesQuotes && { label: t('invitation.signUp'), onPress: enterBy('SignUp') }}
              secondary={{ label: t('invitation.signIn'), onPress: enterBy('SignIn') }}
            />
          )}
        </Loaded>
      )}
    </AuthLayout>
  );
}

export function RequestInvitationScreen(props) {
  return useSession(({ company }) => Boolean(company)) ? <JoinRequestScreen {...props} /> : <Welcome {...props} />;
}
