import { createJsonResponse, waitForAbort } from '../../dev/fakes/responses';

function createHtmlResponse(status) {
  return new Response('<!doctype html><title>Sign in to Wi-Fi</title>', {
    status,
    headers: { 'Content-Type': 'text/html' },
  });
}

/** Each fault has the expected `AppError` code, and a `GET /catalog` handler of the valid catalog. */
export const CATALOG_FAULTS = [
  { name: 'an HTML page', code: 'unexpected_response', respond: () => createHtmlResponse(200) },
  {
    name: 'an HTML 502 page',
    code: 'unexpected_response',
    respond: () => createHtmlResponse(502),
  },
  { name: 'an empty body', code: 'unexpected_response', respond: () => new Response('') },
  {
    name: 'truncated JSON',
    code: 'unexpected_response',
    respond: (_request, catalog) => new Response(JSON.stringify(catalog).slice(0, 2000)),
  },
  {
    name: 'status 500',
    code: 'internal_server_error',
    respond: () => createJsonResponse({ code: 'internal_server_error', message: 'Failed.' }, 500),
  },
  { name: 'no response within 10 s', code: 'network_unavailable', respond: waitForAbort },
];
