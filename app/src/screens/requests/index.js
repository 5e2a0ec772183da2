export { RequestEditorScreen } from './editor/RequestEditorScreen';
export { ImportLinesScreen } from './import/ImportLinesScreen';
export { JoinRequestScreen, RequestInvitationScreen } from './InvitationScreens';
export { RequestScreen } from './page/RequestScreen';
export { RequestsScreen } from './RequestsScreen';
