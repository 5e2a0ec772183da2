export const homeService = {
  get: (role) => ({ path: '/home', params: { role } }),
};
