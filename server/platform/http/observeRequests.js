/**
 * Middleware that calls `onFinish({requestId, method, route, status, durationMs})` for each answered request.
 * `route` is the declared pattern, because the real path may contain a secret code and has unbounded cardinality.
 */
export const observeRequests = (onFinish) => (request, response, next) => {
  const startTime = performance.now();
  response.once('finish', () =>
    onFinish({
      requestId: request.id,
      method: request.method,
      route: request.route?.path ?? 'unmatched',
      status: response.statusCode,
      durationMs: performance.now() - startTime,
    }),
  );
  next();
};
