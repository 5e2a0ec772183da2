import { Loaded, useLazyModule } from '../../../components';

// Fetched with their own areas, so that the parts which draw them stay out of every user's first load.
const AREAS = {
  order: () => import('../../orders'),
  shipment: () => import('../../freight'),
  fixture: () => import('../../charter'),
};

export const LinkedRecord = ({ type, record }) => (
  <Loaded query={useLazyModule(AREAS[type])}>{({ StaffView }) => <StaffView record={record} />}</Loaded>
);
