import { useTranslation } from 'react-i18next';
import { Button, dayText, EmptyState, joinLines, ListCard, ListRow, Loaded, Section } from '../../components';
import { RecordStatus } from '../../offline/RecordStatus';

function InviteeRow({ invitee }) {
  const { companyName, inviteeEmail, at } = invitee;
  return (
    <ListRow
      icon={companyName ? 'business' : 'mail'}
      title={companyName ?? inviteeEmail}
      subtitle={joinLines(companyName && inviteeEmail, dayText(at))}
      trailing={<RecordStatus record={invitee} />}
    />
  );
}

export function Invitees({ list }) {
  const { t } = useTranslation('referral');
  return (
    <Section title={t('invitees.title')}>
      {list.items.length > 0 ? (
        <ListCard>
          {list.items.map((invitee) => (
            <InviteeRow key={invitee.id} invitee={invitee} />
          ))}
        </ListCard>
      ) : (
        <Loaded query={list}>
          {() => <EmptyState icon="person-add" title={t('invitees.emptyTitle')} message={t('invitees.emptyMessage')} />}
        </Loaded>
      )}
      {list.hasMore && <Button kind="secondary" label={t('list.more')} onPress={list.loadMore} />}
    </Section>
  );
}
