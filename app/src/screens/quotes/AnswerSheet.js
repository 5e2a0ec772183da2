import { useTranslation } from 'react-i18next';
import { currencyDecimals } from '#domain/currencies.js';
import { formatQuantity, inWholePacks, parseQuantity } from '#domain/money.js';
import {
  ActionBar,
  amountText,
  Grid,
  moneyText,
  NumberField,
  numberText,
  Row,
  Sheet,
  TextField,
  unitText,
} from '../../components';
import { RequestedItem } from './lineParts';

/** All that can be said about one line beyond its plain price. */
export function AnswerSheet({ line, position, answer, price, currency, onChange, onClose }) {
  const { t } = useTranslation('quotes');
  const field = (name) => ({
    value: answer[name],
    error: price.errors?.[name],
    onChange: (value) => onChange(position, { [name]: value }),
  });
  const unit = unitText(line.unit);
  const packSize = parseQuantity(answer.packSize);
  const wholePacks = packSize ? formatQuantity(inWholePacks(parseQuantity(line.qty), packSize)) : null;
  const offerWholePacks = wholePacks &&
    wholePacks !== (answer.qty ?? line.qty) && {
      label: t('line.wholePacks', { qty: numberText(wholePacks) }),
      onPress: () => onChange(position, { qty: wholePacks }),
    };

  return (
    <Sheet
      title={t('line.title', { number: position + 1 })}
      onClose={onClose}
      footer={
        <ActionBar
          label={price.unitPrice && t('line.net', { price: amountText(price.unitPrice, currency), unit })}
          value={price.unitPrice && moneyText(price.amount, currency)}
          primary={{ label: t('action.done'), onPress: onClose }}
        />
      }
    >
      <Row>
        <RequestedItem line={line} />
      </Row>
      {!answer.isUnavailable && (
        <>
          <NumberField
            label={answer.packSize ? t('line.packPrice') : t('line.pricePer', { unit })}
            suffix={currency}
            decimals={currencyDecimals(currency)}
            {...field('price')}
          />
          <Grid>
            <NumberField
              label={t('line.packSize')}
              suffix={unitText(line.unit, 2)}
              placeholder="1"
              {...field('packSize')}
            />
            <NumberField label={t('line.discount')} suffix="%" {...field('discount')} />
          </Grid>
          <NumberField
            label={t('line.qtyOffered')}
            suffix={unitText(line.unit, 2)}
            placeholder={line.qty}
            action={offerWholePacks}
            {...field('qty')}
          />
          <TextField
            optional
            label={t('line.substitute')}
            placeholder={t('line.substituteHint')}
            maxLength={300}
            {...field('substitute')}
          />
        </>
      )}
      <TextField optional label={t('terms.note')} maxLength={500} {...field('note')} />
    </Sheet>
  );
}
