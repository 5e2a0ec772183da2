import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MoreOptions, TextField } from '../../components';

/** A link in an e-mail opens in the browser, so the phone app needs a place to paste it. */
export function InvitationLinkField() {
  const { t } = useTranslation('auth');
  const navigation = useNavigation();
  const [typed, setTyped] = useState('');

  function change(text) {
    const code = /\/join\/([0-9a-f]{36})/.exec(text)?.[1];
    setTyped(code ? '' : text);
    if (code) navigation.navigate('Join', { code });
  }

  return (
    <MoreOptions label={t('setup.isInvited')}>
      <TextField
        kind="url"
        label={t('setup.invitationLink')}
        hint={t('setup.invitationHint')}
        error={typed && t('setup.notAnInvitation')}
        value={typed}
        onChange={change}
      />
    </MoreOptions>
  );
}
