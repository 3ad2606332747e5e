/** `liveUpdatesUrl` defaults to the path `/live` on the API's host. */
export function createServerConnection({ apiUrl, liveUpdatesUrl }) {
  if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built.');
  const socketUrl = liveUpdatesUrl || `${apiUrl.replace(/^http/, 'ws').replace(/\/$/, '')}/live`;
  return {
    apiUrl,
    fetch: (request) => fetch(request),
    openLiveUpdatesSocket: () => new WebSocket(socketUrl),
  };
}
