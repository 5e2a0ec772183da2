import { t } from 'i18next';

const aboutRequest = ({ id, reference }, action) => ({
  method: 'POST',
  record: { type: 'inbox', id },
  label: t(`quotes:outbox.${action}`, { reference }),
});

export const quotesService = {
  inbox: (params) => ({ path: '/inbox', params, type: 'inbox' }),
  request: (id) => ({ path: `/inbox/${id}`, type: 'inbox', id }),
  lastPrices: (id, currency) => ({ path: `/rfqs/${id}/last-prices`, params: { currency }, isSteady: true }),
  priceSheet: ({ id, reference }, currency) => ({
    path: `/rfqs/${id}/price-sheet?currency=${currency}`,
    name: t('quotes:sheet.fileName', { reference }),
  }),
  noteOpened: (request) => ({
    ...aboutRequest(request, 'opened'),
    record: undefined,
    path: `/rfqs/${request.id}/opened`,
  }),
  decline: (request, reason) => ({
    ...aboutRequest(request, 'decline'),
    path: `/rfqs/${request.id}/decline`,
    body: { reason },
    preview: { state: 'declined', declineReason: reason, actions: ['quote'] },
  }),
  send: (request, quote, { draft, replaces }) => ({
    ...aboutRequest(request, 'send'),
    path: `/rfqs/${request.id}/quotes`,
    body: quote,
    preview: { actions: ['quote'] },
    edit: { screen: 'QuoteEditor', params: { id: request.id } },
    values: draft,
    replaces,
  }),
  withdraw: (request) => ({ ...aboutRequest(request, 'withdraw'), path: `/quotes/${request.quote.id}/withdraw` }),

  comparison: (id) => ({ path: `/rfqs/${id}/comparison` }),
  thread: (id, supplierId) => ({ path: `/rfqs/${id}/thread`, params: { supplierId } }),
  comparisonFile: ({ id, reference }) => ({
    path: `/rfqs/${id}/comparison/export`,
    name: t('compare:fileName', { reference }),
  }),
  award: ({ id, reference }, picks) => ({
    method: 'POST',
    path: `/rfqs/${id}/award`,
    body: { picks },
    record: { type: 'rfq', id },
    label: t('compare:outbox', { reference, count: picks.length }),
  }),
};
