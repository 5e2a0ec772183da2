import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { POINTS } from '#domain/points.js';
import {
  ActionBar,
  Button,
  Card,
  Columns,
  ListCard,
  ListRow,
  LoadedScreen,
  Row,
  Screen,
  Section,
  Stack,
  Text,
  toast,
} from '../../components';
import { copyText } from '../../device/clipboard';
import { openLink } from '../../device/openLink';
import { shareText } from '../../device/share';
import { useInvitees, useReferral } from '../../hooks/referral';
import { Invitees } from './Invitees';
import { MailSheet } from './MailSheet';

const STEP_ICONS = { invited: 'paper-plane', joined: 'business', qualified: 'trophy' };
const REWARD = { points: POINTS.referral_qualified };

function CodeCard({ referral }) {
  const { t } = useTranslation('referral');

  async function copy(part) {
    if (await copyText(referral[part])) toast.success(t(`copied.${part}`));
    else toast.error(t('copied.failed'));
  }

  return (
    <Card filled title={t('code')} gap={6}>
      <Row gap={14} align="end" justify="between" wrap>
        <Stack gap={6} style={{ flexShrink: 1 }}>
          <Text variant="display" tone="inverse" mono strong selectable>
            {referral.code}
          </Text>
          <Text variant="small" tone="inverse" selectable>
            {referral.link}
          </Text>
        </Stack>
        <Row wrap style={{ flexShrink: 1 }}>
          <Button kind="secondary" compact icon="copy" label={t('copy.code')} onPress={() => copy('code')} />
          <Button kind="secondary" compact icon="link" label={t('copy.link')} onPress={() => copy('link')} />
        </Row>
      </Row>
    </Card>
  );
}

function ReferralSteps() {
  const { t } = useTranslation('referral');
  return (
    <Section title={t('steps.title')}>
      <ListCard>
        {Object.entries(STEP_ICONS).map(([status, icon]) => (
          <ListRow
            key={status}
            icon={icon}
            tone="navy"
            title={t(`status.${status}`)}
            subtitle={t(`steps.${status}`, REWARD)}
          />
        ))}
      </ListCard>
    </Section>
  );
}

export function ReferralScreen() {
  const { t } = useTranslation('referral');
  const query = useReferral();
  const invitees = useInvitees();
  const [isMailing, setMailing] = useState(false);

  async function share({ code, link }) {
    if ((await shareText(t('shared', { code, link }))) === 'copied') toast.success(t('copied.message'));
  }

  // Without a mail server, the user's own mail app sends the invitation.
  function inviteByMail({ sendsMail, code, link }) {
    if (sendsMail) return setMailing(true);
    const [subject, body] = [t('mail.subject'), t('shared', { code, link })].map(encodeURIComponent);
    return openLink(`mailto:?subject=${subject}&body=${body}`);
  }

  return (
    <LoadedScreen query={query} title={t('menu.Referral')}>
      {(referral) => (
        <Screen
          overline={t('overline', REWARD)}
          title={t('menu.Referral')}
          onRefresh={invitees.refetch}
          footer={
            <ActionBar
              secondary={{ label: t('mail.title'), icon: 'mail', onPress: () => inviteByMail(referral) }}
              primary={{ label: t('share'), icon: 'share', onPress: () => share(referral) }}
            />
          }
        >
          <CodeCard referral={referral} />
          <Columns side={<ReferralSteps />}>
            <Invitees list={invitees} />
          </Columns>
          {isMailing && <MailSheet onClose={() => setMailing(false)} />}
        </Screen>
      )}
    </LoadedScreen>
  );
}
