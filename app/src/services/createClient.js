import { ApiError } from './ApiError';
import { startStallTimer } from './stallTimer';

const SLOWEST_UPLOAD_BYTES_PER_MS = 16; // 128 kbit/s

/** Leaves out the filters that are not set. */
export const presentParams = (params = {}) =>
  Object.fromEntries(Object.entries(params).filter(([, value]) => ![undefined, null, ''].includes(value)));

function withQuery(path, params) {
  const query = new URLSearchParams(presentParams(params)).toString();
  return query ? `${path}?${query}` : path;
}

/** Multipart fields are text, so anything else travels as JSON. */
const asFormFields = (body) =>
  Object.fromEntries(
    Object.entries(presentParams(body)).map(([name, value]) => [
      name,
      typeof value === 'string' ? value : JSON.stringify(value),
    ]),
  );

function parseJson(text) {
  try {
    return text ? JSON.parse(text) : null;
  } catch {
    return undefined;
  }
}

function readAnswer({ status, text }) {
  const answer = parseJson(text);
  if (status >= 400) {
    const { code, message } = ApiError.local('unexpected', { status });
    throw new ApiError({ code, message, ...answer?.error, status });
  }
  // A port's Wi-Fi answers 200 with its own sign-in page, which must never pass for "saved".
  if (status >= 300 || answer === undefined) throw ApiError.local('offline');
  return answer;
}

/**
 * The HTTP client, free of any platform. `transport` moves the bytes: its `send` and `download` resolve to
 * `{status, text, header(name)}`, and its `probe` to whether the server answered.
 * `session` has `token()`, `renew(token)` and `end()`.
 */
export function createClient({ baseUrl, transport, session, onSilence }) {
  /** Upload progress counts bytes written to the socket, up to `transport.sendBufferBytes` of which are still unsent. */
  function getDrainTimeMs({ file, text = '' }, share) {
    const writtenBytes = (file?.size ?? text.length) * (share || 0);
    return Math.min(writtenBytes, transport.sendBufferBytes ?? 0) / SLOWEST_UPLOAD_BYTES_PER_MS;
  }

  /** Runs one exchange, and gives up on it 15 s after its last progress. */
  async function exchange(move, { path, params, headers, signal, onProgress, ...call }) {
    const token = session.token();
    const controller = new AbortController();
    const abort = () => controller.abort();
    const probe = () => transport.probe({ url: `${baseUrl}/health/live`, signal: controller.signal });
    const stallTimer = startStallTimer({ onTimeout: abort, probe });
    signal?.addEventListener('abort', abort);

    let response;
    try {
      if (signal?.aborted) throw ApiError.local('cancelled');
      response = await move({
        ...call,
        url: baseUrl + withQuery(path, params),
        headers: { ...headers, ...(token && { Authorization: `Bearer ${token}` }) },
        signal: controller.signal,
        onProgress(share) {
          stallTimer.recordProgress(getDrainTimeMs(call, share));
          if (Number.isFinite(share)) onProgress?.(share);
        },
      });
    } catch (error) {
      if (error instanceof ApiError) throw error;
      if (signal?.aborted) throw ApiError.local('cancelled');
      onSilence?.();
      throw ApiError.local(controller.signal.aborted ? 'timeout' : 'offline');
    } finally {
      stallTimer.stop();
      signal?.removeEventListener('abort', abort);
    }

    // A late answer to an earlier session says nothing about the present one.
    if (token && token === session.token()) {
      const renewed = response.header('hawser-token');
      if (response.status === 401) session.end();
      else if (renewed) session.renew(renewed);
    }
    return response;
  }

  return {
    async request({ method = 'GET', path, params, body, file, idempotencyKey, signal, onProgress }) {
      const isJson = body !== undefined && !file;
      const headers = {
        ...(isJson && { 'Content-Type': 'application/json' }),
        ...(idempotencyKey && { 'Idempotency-Key': idempotencyKey }),
      };
      const content = file ? { file, fields: asFormFields(body) } : { text: JSON.stringify(body) };
      return readAnswer(
        await exchange(transport.send, { method, path, params, headers, signal, onProgress, ...content }),
      );
    },

    /** Fetches a file that needs the session, as `{name, mime, size, uri}`. */
    async download({ path, params, name, signal, onProgress }) {
      const response = await exchange(transport.download, { method: 'GET', path, params, name, signal, onProgress });
      return response.file ?? readAnswer(response);
    },
  };
}
