import { advanceTime } from './clock';
import { createJsonResponse } from './fakeServer';

export const ACCOUNT_EMAIL = 'reader@example.com';

/** Signs in against handlers that accept every request. */
export async function signInToAccount(services) {
  const createEmptyResponse = () => new Response(null, { status: 204 });
  Object.assign(services.device.server.handlers, {
    'POST /auth/verify': () => createJsonResponse({ token: 'token-1', accountId: 'account-1' }),
    'DELETE /auth/session': createEmptyResponse,
    'DELETE /account': createEmptyResponse,
    'GET /backup/journal': () => createJsonResponse({ entries: [], hasMore: false }),
    async 'PUT /backup/journal'(request) {
      const { entries } = await request.json();
      const accepted = entries.map(({ id }, index) => ({ id, revision: index + 1 }));
      return createJsonResponse({ accepted, conflicts: [] });
    },
  });
  await services.account.signIn(ACCOUNT_EMAIL, '123456');
  await advanceTime();
}

export async function saveJournalEntry(services, body) {
  const { draft } = await services.journalDrafts.openNewEntry();
  await services.journal.saveEntry({ ...draft, body });
}

/** Returns the paths of the DELETE requests that `server` has received. */
export function listDeletedPaths(server) {
  return server.requests
    .filter(({ method }) => method === 'DELETE')
    .map(({ url }) => new URL(url).pathname);
}
