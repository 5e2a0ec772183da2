/** For each kind of record that can be reviewed, whether it has come far enough. */
export const HAS_ENDED = {
  order: ({ deliveredOn }) => Boolean(deliveredOn),
  shipment: ({ deliveredAt }) => Boolean(deliveredAt),
  fixture: ({ status }) => status === 'completed',
};
