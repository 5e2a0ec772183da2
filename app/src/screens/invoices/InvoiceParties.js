import { useTranslation } from 'react-i18next';
import { Button, Card, joinLines, Stack, Text, toast } from '../../components';
import { copyText } from '../../device/clipboard';

function Addressee({ title, party: { name, address, countryName, taxNumber } }) {
  const { t } = useTranslation('invoices');
  return (
    <Card title={title} gap={6}>
      <Stack gap={2}>
        <Text strong>{name}</Text>
        <Text variant="small" selectable>
          {joinLines(address, countryName, taxNumber && t('taxNumber', { taxNumber }))}
        </Text>
      </Stack>
    </Card>
  );
}

/** Both companies and the supplier's bank, as they were when the invoice was issued. */
export function InvoiceParties({ invoice: { supplier, buyer, side } }) {
  const { t } = useTranslation('invoices');

  async function copy() {
    await copyText(supplier.bankDetails);
    toast.success(t('bank.copied'));
  }

  return (
    <>
      {Boolean(supplier.bankDetails) && (
        <Card title={t('bank.title')} gap={8}>
          <Text selectable>{supplier.bankDetails}</Text>
          {side === 'buyer' && <Button kind="secondary" compact icon="copy" label={t('bank.copy')} onPress={copy} />}
        </Card>
      )}
      <Addressee title={t('from')} party={supplier} />
      <Addressee title={t('to')} party={buyer} />
    </>
  );
}
