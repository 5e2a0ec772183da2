import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActionBar,
  Badge,
  IconButton,
  joinFacts,
  ListCard,
  ListRow,
  Notice,
  Section,
  Sheet,
  Text,
  timeText,
} from '../../../components';
import { useRequestStep } from '../../../hooks/requests';
import { useOpenRecord } from '../../../navigation/useOpenRecord';
import { InvitationLink } from '../InvitationLink';
import { SupplierField } from '../SupplierField';

const TONES = { quoted: 'green', opened: 'blue', invited: 'grey', withdrawn: 'amber', declined: 'red' };
const ORDER = Object.keys(TONES);

function Standing({ supplier: { name, standing, since, joinedByLink, declineReason, threadId, unreadMessages } }) {
  const { t } = useTranslation('requests');
  const openRecord = useOpenRecord();
  return (
    <ListRow
      title={name}
      subtitle={joinFacts(since ? timeText(since) : t('page.notOpened'), joinedByLink && t('page.byLink'))}
      trailing={<Badge tone={TONES[standing]} label={t(`standing.${standing}`)} />}
      action={
        <IconButton
          icon="chatbubble"
          label={t('page.message', { name })}
          count={unreadMessages}
          onPress={() => openRecord('thread', threadId)}
        />
      }
    >
      {Boolean(declineReason) && <Text variant="small">{declineReason}</Text>}
    </ListRow>
  );
}

/** Who has opened, quoted or declined, each with the way to its private thread. */
export function SupplierStandings({ request, invite }) {
  const { t } = useTranslation('requests');
  const { suppliers, openToAll, toldSupplierCount, portName, invitationLink } = request;
  const reachedNobody = toldSupplierCount === 0 && suppliers.length === 0 && Boolean(invitationLink);
  const sorted = [...suppliers].sort((one, other) => ORDER.indexOf(one.standing) - ORDER.indexOf(other.standing));

  return (
    <Section title={t('field.suppliers')} action={invite}>
      {reachedNobody && (
        <>
          <Notice title={t('editor.nobodyTitle', { port: portName })}>{t('page.nobody')}</Notice>
          <InvitationLink request={request} />
        </>
      )}
      {openToAll && !reachedNobody && <Text variant="small">{t('page.open', { count: toldSupplierCount })}</Text>}
      {sorted.length > 0 && (
        <ListCard>
          {sorted.map((supplier) => (
            <Standing key={supplier.id} supplier={supplier} />
          ))}
        </ListCard>
      )}
    </Section>
  );
}

export function InviteSheet({ request, onClose }) {
  const { t } = useTranslation('requests');
  const step = useRequestStep();
  const [picked, setPicked] = useState([]);
  const idsOf = (suppliers) => suppliers.map(({ id }) => id);

  async function invite() {
    if ((await step.send('invite', request, idsOf(picked))).status !== 'refused') onClose();
  }

  return (
    <Sheet
      title={t('page.invite')}
      onClose={onClose}
      footer={
        picked.length > 0 && (
          <ActionBar primary={{ label: t('page.inviteThese', { count: picked.length }), onPress: invite }} />
        )
      }
    >
      <SupplierField port={request.port} takenIds={idsOf(request.suppliers)} value={picked} onChange={setPicked} />
      <InvitationLink request={request} />
    </Sheet>
  );
}
