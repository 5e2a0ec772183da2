import { RecordStatus } from '../../offline/RecordStatus';

const STANDINGS = { sent: 'quoted', accepted: 'won', expired: 'expired', withdrawn: 'withdrawn' };

function standingOf({ status, ownQuoteStatus }) {
  if (status === 'open') return STANDINGS[ownQuoteStatus] ?? 'new';
  return status === 'booked' && ownQuoteStatus ? (STANDINGS[ownQuoteStatus] ?? 'lost') : status;
}

/** The shipper reads its request's status, and a forwarder where its own quote stands. */
export const FreightRequestStatus = ({ request }) => (
  <RecordStatus record={request} status={request.side === 'shipper' ? request.status : standingOf(request)} />
);
