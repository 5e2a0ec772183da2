import { useTranslation } from 'react-i18next';
import { LIMITS } from '#domain/limits.js';
import { ActionBar, Notice, PasswordField, Screen } from '../../components';
import { useUser } from '../../hooks/profile';
import { useSignOut } from '../../session/useSignOut';

/** The frame of each form under Profile. `action` changes its one button. */
export function ProfileForm({ form, title, action, children }) {
  const { t } = useTranslation('profile');
  const primary = { label: t('action.save'), busy: form.isSubmitting, onPress: form.submit, ...action };
  return (
    <Screen
      overline={t('menu.Profile')}
      title={title}
      width="form"
      footer={<ActionBar error={form.refusal} primary={primary} />}
    >
      {children}
    </Screen>
  );
}

/** Asks for the password. An account without one shows who it is by a fresh sign-in. */
export function IdentityProof({ form, label }) {
  const { t } = useTranslation('profile');
  const signOut = useSignOut();
  if (useUser().hasPassword)
    return <PasswordField control={form.control} name="password" label={label ?? t('proof.password')} />;
  return (
    <Notice tone="grey" action={{ label: t('action.signOut'), onPress: signOut }}>
      {t('proof.freshSignIn', { minutes: LIMITS.freshSignInMinutes })}
    </Notice>
  );
}
