import { useTranslation } from 'react-i18next';
import { ActionBar, NumberField, numberText, Sheet, Stack, unitText } from '../../components';
import { isSoundQuantity } from './choice';
import { LineOffers } from './LineOffers';

/** Every offer for one line, in full, and the quantity to order of the chosen one. */
export function LineSheet({ comparison, choice, lastPrices, position, onClose }) {
  const { t } = useTranslation('compare');
  const { quotes, lines } = comparison;
  const [line, pick, quantity] = [lines[position], choice.picks[position], choice.quantities[position]];
  const offer = quotes.find(({ id }) => id === pick)?.lines[position];
  const atMost = offer && t('line.atMost', { quantity: numberText(offer.qty) });

  return (
    <Sheet
      title={t('quotes:line.title', { number: position + 1 })}
      onClose={onClose}
      footer={
        <Stack>
          {offer && (
            <NumberField
              label={t('line.quantity')}
              suffix={unitText(line.unit, 2)}
              placeholder={offer.qty}
              hint={atMost}
              error={!isSoundQuantity(quantity, offer) && atMost}
              value={quantity}
              onChange={(typed) => choice.setQuantity(position, typed)}
            />
          )}
          <ActionBar primary={{ label: t('action.done'), onPress: onClose }} />
        </Stack>
      }
    >
      <LineOffers
        {...{ comparison, quotes, position, pick }}
        lastPaid={lastPrices?.get(line.id)}
        onToggle={choice.toggle}
      />
    </Sheet>
  );
}
