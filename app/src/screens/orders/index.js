export { CorrectDeliveryNoteScreen, NewDeliveryNoteScreen } from './delivery/DeliveryNoteForm';
export { DeliveryNoteScreen } from './delivery/DeliveryNoteScreen';
export { ReceiptScreen } from './delivery/ReceiptScreen';
export { SignForDeliveryScreen, StampedPaperScreen } from './delivery/SignForDeliveryScreen';
export { OrdersScreen } from './OrdersScreen';
export { OrderScreen } from './page/OrderScreen';
export { StaffView } from './StaffView';
