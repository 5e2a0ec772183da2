import { useTranslation } from 'react-i18next';
import { Button, CountryField, MoreOptions, Row, TextField } from '../../components';
import { useCompanySetupForm } from '../../hooks/auth';
import { useSession } from '../../session/session';
import { useSignOut } from '../../session/useSignOut';
import { RolesField } from '../profile/RolesField';
import { AuthLayout, OtherWay } from './AuthLayout';
import { InvitationLinkField } from './InvitationLinkField';
import { SubmitButton } from './SubmitButton';

export function CompanySetupScreen({ route, navigation }) {
  const { t } = useTranslation('auth');
  const { user } = useSession();
  const signOut = useSignOut();
  const referralCode = route.params?.referralCode;
  const form = useCompanySetupForm(referralCode);
  const { control, formState } = form;

  return (
    <AuthLayout title={t('setup.title')} compact>
      <TextField control={control} name="name" kind="name" autoComplete="organization" label={t('setup.name')} />
      <RolesField control={control} hint={t('setup.rolesHint')} />
      <CountryField control={control} name="countryCode" label={t('setup.country')} />
      <MoreOptions label={t('setup.hasReferralCode')} open={referralCode || formState.errors.referralCode}>
        <TextField control={control} name="referralCode" kind="code" optional label={t('setup.referralCode')} />
      </MoreOptions>
      <SubmitButton form={form} label={t('setup.submit')} />
      <InvitationLinkField />
      {user.staff && (
        <Button kind="secondary" label={t('staff:title')} onPress={() => navigation.popTo('StaffQueue')} />
      )}
      <OtherWay question={t('setup.signedInAs', { email: user.email })} label={t('action.signOut')} onPress={signOut} />
      <Row justify="center">
        <Button
          kind="link"
          compact
          tone="soft"
          label={t('profile:delete.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </Row>
    </AuthLayout>
  );
}
