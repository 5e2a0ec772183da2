import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { POINTS } from '#domain/points.js';
import {
  ActionBar,
  Button,
  Card,
  Columns,
  LoadedScreen,
  Notice,
  Row,
  Screen,
  Text,
  Timeline,
  toast,
} from '../../components';
import { copyText } from '../../device/clipboard';
import { shareText } from '../../device/share';
import { useInvitees, useReferral } from '../../hooks/referral';
import { Invitees } from './Invitees';
import { MailSheet } from './MailSheet';

const REWARD = { points: POINTS.referral_qualified };

function CodeCard({ referral }) {
  const { t } = useTranslation('referral');

  async function copy(part) {
    if (await copyText(referral[part])) toast.success(t(`copied.${part}`));
    else toast.error(t('copied.failed'));
  }

  return (
    <Card filled title={t('code')} gap={6}>
      <Text variant="display" tone="inverse" mono strong selectable>
        {referral.code}
      </Text>
      <Text variant="small" tone="inverse" selectable>
        {referral.link}
      </Text>
      <Row wrap style={{ marginTop: 8 }}>
        <Button kind="secondary" compact icon="copy" label={t('copy.code')} onPress={() => copy('code')} />
        <Button kind="secondary" compact icon="link" label={t('copy.link')} onPress={() => copy('link')} />
      </Row>
    </Card>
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

  const steps = (
    <Card title={t('steps.title')}>
      <Timeline
        items={['invited', 'joined', 'qualified'].map((status) => ({
          title: t(`status.${status}`),
          note: t(`steps.${status}`, REWARD),
          state: 'todo',
        }))}
      />
    </Card>
  );

  return (
    <LoadedScreen query={query} title={t('menu.Referral')}>
      {(referral) => (
        <Screen
          overline={t('overline', REWARD)}
          title={t('menu.Referral')}
          onRefresh={invitees.refetch}
          footer={
            <ActionBar
              secondary={
                referral.sendsMail && { label: t('mail.title'), icon: 'mail', onPress: () => setMailing(true) }
              }
              primary={{ label: t('share'), icon: 'share', onPress: () => share(referral) }}
            />
          }
        >
          <Columns side={steps}>
            <CodeCard referral={referral} />
            {!referral.sendsMail && (
              <Notice tone="grey" icon="mail">
                {t('mail.none')}
              </Notice>
            )}
            <Invitees list={invitees} />
          </Columns>
          {isMailing && <MailSheet onClose={() => setMailing(false)} />}
        </Screen>
      )}
    </LoadedScreen>
  );
}
