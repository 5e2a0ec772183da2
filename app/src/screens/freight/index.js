export { FreightQuoteEditorScreen } from './FreightQuoteEditorScreen';
export { FreightRequestEditorScreen } from './FreightRequestEditorScreen';
export { FreightRequestScreen } from './FreightRequestScreen';
export { FreightScreen } from './FreightScreen';
export { MilestoneEditorScreen, TransportEditorScreen } from './shipmentEditors';
export { ShipmentScreen } from './ShipmentScreen';
export { ShipmentsScreen } from './ShipmentsScreen';
export { StaffView } from './StaffView';
