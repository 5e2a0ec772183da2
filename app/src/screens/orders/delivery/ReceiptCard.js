import { useTranslation } from 'react-i18next';
import { Card, dayText, Stack, Text } from '../../../components';
import { WaitingBadge } from '../../../offline/WaitingBadge';
import { Attachments } from '../../documents/Attachments';
import { Signature } from './Signature';

/** Who signed and how, with the photos or the stamped paper. */
export function ReceiptCard({ receipt: { id, source, date, signerName, signature, remark } }) {
  const { t } = useTranslation('orders');
  const isPaper = source === 'stamped_paper';
  const name = signerName ?? (!isPaper && t('receipt.formerUser'));
  return (
    <>
      <Card title={t(`signed.${source}`)} gap={8}>
        {Boolean(signature) && <Signature path={signature} label={t('receipt.signatureOf', { name })} />}
        <Stack gap={0}>
          {Boolean(name) && <Text strong>{name}</Text>}
          <Text variant="small">{dayText(date)}</Text>
        </Stack>
        {Boolean(remark) && <Text>{remark}</Text>}
        <WaitingBadge recordId={id} />
      </Card>
      <Attachments
        path={`/receipts/${id}/documents`}
        title={t(isPaper ? 'documents:title' : 'receipt.photos')}
        imagesOnly={!isPaper}
      />
    </>
  );
}
