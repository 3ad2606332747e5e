import { createFixtureCatalog } from '../../dev/catalogFixture';
import { createJsonResponse } from '../../dev/fakes/responses';
import { DEFAULT_TODAY } from './clock';

export const API_URL = 'http://stillbrook.test';

/**
 * Answers the app's requests in memory. `handlers` maps a key such as `GET /catalog` to a function
 * from the `Request` to a `Response`; a test adds or replaces the ones that it needs.
 */
export function createFakeServer() {
  const server = {
    catalog: createFixtureCatalog(DEFAULT_TODAY),
    requests: [],
    sockets: [],
    handlers: {
      'GET /catalog'(request) {
        const since = new URL(request.url).searchParams.get('since');
        const isCurrent = since !== null && since >= server.catalog.updatedAt;
        return isCurrent ? new Response(null, { status: 204 }) : createJsonResponse(server.catalog);
      },
    },

    async fetch(request) {
      server.requests.push(request);
      const handler = server.handlers[`${request.method} ${new URL(request.url).pathname}`];
      if (handler) return handler(request);
      return createJsonResponse({ code: 'not_found', message: 'No handler.' }, 404);
    },

    /** Applies `changes` to the catalog, with a newer `updatedAt`. */
    publishCatalog(changes) {
      const updatedAt = new Date(Date.parse(server.catalog.updatedAt) + 1000).toISOString();
      server.catalog = { ...server.catalog, ...changes, updatedAt };
    },

    /** Finds the meditation whose audio `uri` is, as a stream or as a download. */
    findMeditation: (uri) =>
      server.catalog.meditations.find(({ audioUrl }) => uri.endsWith(audioUrl)),

    /** A test drives the socket by calling its `onopen`, `onmessage` and `onclose`. */
    openSocket() {
      const socket = { send: jest.fn(), close: jest.fn() };
      server.sockets.push(socket);
      return socket;
    },
  };
  return server;
}

/** Returns the paths of the DELETE requests that `server` has received. */
export function listDeletedPaths(server) {
  return server.requests
    .filter(({ method }) => method === 'DELETE')
    .map(({ url }) => new URL(url).pathname);
}
