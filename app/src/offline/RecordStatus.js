import { StatusBadge } from '../components';
import { WaitingBadge } from './WaitingBadge';

export const RecordStatus = ({ record, status = record.status }) => (
  <WaitingBadge recordId={record.id} fallback={<StatusBadge status={status} />} />
);
