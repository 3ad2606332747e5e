import createClient from 'openapi-fetch';

import { AppError } from '../domain/AppError';
import { backupPageSchema, uploadResultSchema } from '../domain/backupSchema';
import { catalogSchema } from '../domain/catalogSchema';
import { sessionSchema } from '../domain/signIn';

/** @typedef {import('./schema').components['schemas']} Schemas */

const DEFAULT_TIMEOUT_MS = 10_000;
const BACKUP_TIMEOUT_MS = 60_000;

function createResponseError({ error, response }, description) {
  const retryAfterSec = Number(response.headers.get('Retry-After'));
  return new AppError(
    error?.code ?? 'unexpected_response',
    `${description} returned status ${response.status}: ${error?.message ?? 'no error body'}`,
    { fields: error?.fields, retryAfterSec },
  );
}

/**
 * Runs `task(signal)`. After `timeoutMs` it aborts the signal and rejects by itself, because on
 * Android expo/fetch never settles a body read that is aborted or loses its connection.
 */
function runWithTimeout(timeoutMs, task) {
  const controller = new AbortController();
  let timer;
  const timeout = new Promise((_resolve, reject) => {
    timer = setTimeout(() => {
      reject(new Error(`No complete response within ${timeoutMs} ms.`));
      controller.abort();
    }, timeoutMs);
  });
  return Promise.race([task(controller.signal), timeout]).finally(() => clearTimeout(timer));
}

/**
 * The server's HTTP API. Each call resolves to a validated body or rejects with an `AppError`,
 * whose code is the server's, `network_unavailable` or `unexpected_response`.
 */
export function createApiClient({ apiUrl, fetch }) {
  /** @type {import('openapi-fetch').Client<import('./schema').paths>} */
  const client = createClient({ baseUrl: apiUrl, fetch });

  async function sendRequest(method, path, options) {
    const { token, query, body, schema, timeoutMs = DEFAULT_TIMEOUT_MS } = options;
    const description = `${method} ${path}`;
    const headers = token ? { Authorization: `Bearer ${token}` } : {};
    let result;
    try {
      result = await runWithTimeout(timeoutMs, (signal) =>
        client.request(method, path, { params: { query }, body, headers, signal }),
      );
    } catch (cause) {
      const code = cause.name === 'SyntaxError' ? 'unexpected_response' : 'network_unavailable';
      throw new AppError(code, `${description} failed: ${cause.message}`, { cause });
    }

    if (!result.response.ok) throw createResponseError(result, description);
    if (result.response.status === 204 && (!schema || options.allowsNoContent)) return null;
    try {
      return schema ? schema.validateSync(result.data) : result.data;
    } catch (cause) {
      const message = `${description} returned an invalid body: ${cause.message}`;
      throw new AppError('unexpected_response', message, { cause });
    }
  }

  return {
    /** @returns {Promise<Schemas['Catalog'] | null>} null when nothing is newer than `since`. */
    getCatalog: (since) =>
      sendRequest('GET', '/catalog', {
        query: { since },
        schema: catalogSchema,
        allowsNoContent: true,
      }),
    getAudioUrl: (meditation) => `${apiUrl.replace(/\/$/, '')}${meditation.audioUrl}`,
    requestCode: (email) => sendRequest('POST', '/auth/code', { body: { email } }),
    verifyCode: (email, code) =>
      sendRequest('POST', '/auth/verify', { body: { email, code }, schema: sessionSchema }),
    refreshSession: (token) =>
      sendRequest('POST', '/auth/refresh', { token, schema: sessionSchema }),
    deleteSession: (token) => sendRequest('DELETE', '/auth/session', { token }),
    deleteAccount: (token) => sendRequest('DELETE', '/account', { token }),
    getBackupPage: (token, afterRevision) =>
      sendRequest('GET', '/backup/journal', {
        token,
        query: { afterRevision },
        schema: backupPageSchema,
        timeoutMs: BACKUP_TIMEOUT_MS,
      }),
    uploadEntries: (token, entries) =>
      sendRequest('PUT', '/backup/journal', {
        token,
        body: { entries },
        schema: uploadResultSchema,
        timeoutMs: BACKUP_TIMEOUT_MS,
      }),
  };
}
