export { InboxRequestScreen } from './InboxRequestScreen';
export { InboxScreen } from './InboxScreen';
export { PriceSheetScreen } from './PriceSheetScreen';
export { QuoteEditorScreen } from './QuoteEditorScreen';
