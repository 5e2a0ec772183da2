import { ListRow, QuantityStepper, unitText } from '../../components';
import { codedNote, nameText } from '../requests/itemText';

export function ItemStepper({ item, basket, onUse }) {
  function change(qty) {
    basket.setQuantity(item, qty);
    onUse?.();
  }
  return basket.isReady && <QuantityStepper name={item.name} value={basket.quantityOf(item)} onChange={change} />;
}

export function ItemRow({ item, onOpen, ...stepper }) {
  return (
    <ListRow
      title={nameText(item.name)}
      subtitle={codedNote(item.code, unitText(item.unit))}
      onPress={() => onOpen(item)}
      action={<ItemStepper item={item} {...stepper} />}
    />
  );
}
