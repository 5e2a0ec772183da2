import { useTranslation } from 'react-i18next';
import { dayText, joinFacts, ListRow, Stack, Stars, Text } from '../../components';
import { WaitingBadge } from '../../offline/WaitingBadge';
import { useSession } from '../../session/session';

export function ReviewRow({ review: { id, stars, text, fromCompanyId, fromName, fromRole, createdAt, isUnsent } }) {
  const { t } = useTranslation('companies');
  const isOwn = useSession(({ company }) => company?.id === fromCompanyId);
  return (
    <ListRow
      title={isOwn ? t('author.own') : (fromName ?? t(`author.${fromRole}`))}
      subtitle={!isUnsent && joinFacts(t(`subject.${fromRole}`), dayText(createdAt))}
      trailing={
        <Stack gap={4} align="end">
          <Stars value={stars} />
          <WaitingBadge recordId={id} />
        </Stack>
      }
    >
      {Boolean(text) && <Text selectable>{text}</Text>}
    </ListRow>
  );
}
