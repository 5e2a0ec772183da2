import { amountText, moneyText } from './format';
import { Text } from './Text';

/** `bare` leaves the currency out, for a column whose heading or total names it. */
export function Money({ amount, currency, bare, ...textProps }) {
  return (
    <Text mono strong align="right" {...textProps}>
      {bare ? amountText(amount, currency) : moneyText(amount, currency)}
    </Text>
  );
}
