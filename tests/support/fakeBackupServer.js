import { createJsonResponse } from '../../dev/fakes/responses';
import { createFakeServer } from './fakeServer';

export const SIGN_IN_CODE = '123456';

const PAGE_SIZE = 200;

export function createErrorResponse(status, code, { fields, headers } = {}) {
  return createJsonResponse({ code, message: code, fields }, status, headers);
}

/**
 * A fake server with sign-in and the merge rules of docs/api.md. An email address is its own
 * account id. Tests set `isValidEntry` and `maxEntryCount`, and edit `accountIdsByToken`.
 */
export function createFakeBackupServer() {
  const server = createFakeServer();
  const backups = new Map();
  let tokenCount = 0;

  function getBackup(accountId) {
    if (!backups.has(accountId)) backups.set(accountId, { entries: new Map(), lastRevision: 0 });
    return backups.get(accountId);
  }

  function issueToken(accountId) {
    tokenCount += 1;
    const token = `token-${tokenCount}`;
    server.accountIdsByToken.set(token, accountId);
    return createJsonResponse({ token, accountId });
  }

  const requireToken = (handler) => (request) => {
    const token = request.headers.get('Authorization')?.replace('Bearer ', '');
    const accountId = server.accountIdsByToken.get(token);
    if (!accountId) return createErrorResponse(401, 'unauthorized');
    return handler({ request, accountId, token });
  };

  function applyWrites(backup, writes) {
    const result = { accepted: [], conflicts: [] };
    for (const { baseRevision, ...entry } of writes) {
      const stored = backup.entries.get(entry.id);
      const isRepeat =
        JSON.stringify(stored) === JSON.stringify({ ...entry, revision: stored?.revision });
      if (isRepeat) {
        result.accepted.push({ id: entry.id, revision: stored.revision });
      } else if (stored && stored.revision !== baseRevision) {
        result.conflicts.push(stored);
      } else {
        backup.lastRevision += 1;
        backup.entries.set(entry.id, { ...entry, revision: backup.lastRevision });
        result.accepted.push({ id: entry.id, revision: backup.lastRevision });
      }
    }
    return result;
  }

  async function handleUpload({ request, accountId }) {
    const { entries } = await request.json();
    const backup = getBackup(accountId);
    if (entries.length > PAGE_SIZE) return createErrorResponse(422, 'validation_failed');
    const fieldErrors = entries.flatMap((entry, index) =>
      server.isValidEntry(entry) ? [] : [[`entries.${index}.body`, 'Invalid.']],
    );
    if (fieldErrors.length > 0) {
      const fields = Object.fromEntries(fieldErrors);
      return createErrorResponse(422, 'validation_failed', { fields });
    }
    const newEntryCount = entries.filter(({ id }) => !backup.entries.has(id)).length;
    if (backup.entries.size + newEntryCount > server.maxEntryCount) {
      return createErrorResponse(409, 'entry_limit_reached');
    }
    return createJsonResponse(applyWrites(backup, entries));
  }

  function handleDownload({ request, accountId }) {
    const afterRevision = Number(new URL(request.url).searchParams.get('afterRevision'));
    const entries = server
      .listEntries(accountId)
      .filter(({ revision }) => revision > afterRevision);
    return createJsonResponse({
      entries: entries.slice(0, PAGE_SIZE),
      hasMore: entries.length > PAGE_SIZE,
    });
  }

  Object.assign(server.handlers, {
    'POST /auth/code': () => createJsonResponse({ resendAfterSec: 30 }, 202),
    async 'POST /auth/verify'(request) {
      const { email, code } = await request.json();
      return code === SIGN_IN_CODE ? issueToken(email) : createErrorResponse(401, 'invalid_code');
    },
    'POST /auth/refresh': requireToken(({ accountId }) => issueToken(accountId)),
    'DELETE /auth/session': requireToken(({ token }) => {
      server.accountIdsByToken.delete(token);
      return new Response(null, { status: 204 });
    }),
    'DELETE /account': requireToken(({ accountId, token }) => {
      backups.delete(accountId);
      server.accountIdsByToken.delete(token);
      return new Response(null, { status: 204 });
    }),
    'PUT /backup/journal': requireToken(handleUpload),
    'GET /backup/journal': requireToken(handleDownload),
  });

  return Object.assign(server, {
    accountIdsByToken: new Map(),
    isValidEntry: () => true,
    maxEntryCount: Infinity,

    listEntries: (accountId) =>
      [...getBackup(accountId).entries.values()].sort((a, b) => a.revision - b.revision),

    countRequests: (route) =>
      server.requests.filter(({ method, url }) => `${method} ${new URL(url).pathname}` === route)
        .length,

    /** Answers the next request to `route` with `interceptor(request, handler)`. */
    interceptOnce(route, interceptor) {
      const handler = server.handlers[route];
      server.handlers[route] = (request) => {
        server.handlers[route] = handler;
        return interceptor(request, handler);
      };
    },

    /** Handles the next request to `route`, and loses the reply. */
    dropNextReply(route) {
      server.interceptOnce(route, async (request, handler) => {
        await handler(request);
        throw new TypeError('Network request failed');
      });
    },

    /** Handles the next request to `route`. Returns the function that delivers the reply. */
    deferNextReply(route) {
      let deliverReply;
      const delivery = new Promise((resolve) => {
        deliverReply = resolve;
      });
      server.interceptOnce(route, async (request, handler) => {
        const response = await handler(request);
        await delivery;
        return response;
      });
      return deliverReply;
    },
  });
}
