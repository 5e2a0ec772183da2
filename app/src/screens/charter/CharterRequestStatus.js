import { RecordStatus } from '../../offline/RecordStatus';

function statusOf({ status, hasLapsed, ownOfferStatus }) {
  if (hasLapsed) return 'expired';
  if (status === 'open') return ownOfferStatus === 'offered' ? 'offered' : 'open';
  return status === 'fixed' && ownOfferStatus === 'declined' ? 'lost' : status;
}

/** A request's status or, for an owner who has offered, where that offer stands. */
export const CharterRequestStatus = ({ request }) => <RecordStatus record={request} status={statusOf(request)} />;
