export const advertsService = {
  showing: (category) => ({ path: '/banners/showing', params: { category } }),
  // A count is none of the user's work, so it is never queued and refreshes nothing.
  count: ({ id }, counter) => ({ method: 'POST', path: `/banners/${id}/${counter}`, savesNothing: true }),
};
