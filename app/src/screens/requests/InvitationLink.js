import { useTranslation } from 'react-i18next';
import { Button, Card, confirm, Row, Text, toast, useIsDesk } from '../../components';
import { copyText } from '../../device/clipboard';
import { shareText } from '../../device/share';
import { useRequestStep } from '../../hooks/requests';
import { useSession } from '../../session/session';

/** The link that brings the buyer's own chandler to this request, with or without an account. */
export function InvitationLink({ request }) {
  const { t } = useTranslation('requests');
  const isDesk = useIsDesk();
  const buyer = useSession(({ company }) => company?.name);
  const step = useRequestStep();
  const link = request.invitationLink;

  async function copy() {
    if (await copyText(link)) toast.success(t('link.copied'));
  }

  async function share() {
    if ((await shareText(t('link.shared', { buyer, link }))) === 'copied') toast.success(t('link.copied'));
  }

  async function renew() {
    const question = { title: t('link.renewQuestion'), message: t('link.renewWarning'), confirmLabel: t('link.renew') };
    if (await confirm(question)) await step.send('renewLink', request);
  }

  return (
    <Card title={t('link.title')}>
      <Text tone="soft">{t(request.status === 'draft' ? 'link.aboutDraft' : 'link.about')}</Text>
      {link ? (
        <>
          <Text variant="small" mono selectable>
            {link}
          </Text>
          <Row wrap>
            <Button kind="secondary" compact icon="copy" label={t('link.copy')} onPress={copy} />
            {!isDesk && <Button kind="secondary" compact icon="share" label={t('link.share')} onPress={share} />}
            <Button kind="link" compact label={t('link.renew')} onPress={renew} />
          </Row>
        </>
      ) : (
        <Text variant="small">{t('link.notYet')}</Text>
      )}
    </Card>
  );
}
