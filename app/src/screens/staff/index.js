import { inConsole } from './frame/inConsole';
import { LogPage } from './LogPage';
import { OperatorPage } from './OperatorPage';
import { QueuePage } from './QueuePage';

export const StaffQueueScreen = inConsole(QueuePage);

export const StaffOperatorScreen = inConsole(OperatorPage);
export const StaffLogScreen = inConsole(LogPage);
