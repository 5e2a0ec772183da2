export const catalogueService = {
  search: (params) => ({ path: '/catalogue', params, isSteady: !params.bought }),
  sections: () => ({ path: '/catalogue/sections', isSteady: true }),
  item: (code) => ({ path: `/catalogue/${encodeURIComponent(code)}`, isSteady: true }),
};
