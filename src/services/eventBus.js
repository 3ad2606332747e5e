/**
 * Tells the rest of the app that something happened. A topic that names stored data, such as
 * `journal`, also invalidates the queries whose key starts with it.
 */
export function createEventBus() {
  const listeners = new Set();

  function subscribeToAll(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  return {
    publish(topic) {
      for (const listener of [...listeners]) listener(topic);
    },
    /** Calls `listener` for each of `topics`. Returns the function that unsubscribes it. */
    subscribe: (topics, listener) =>
      subscribeToAll((topic) => topics.includes(topic) && listener(topic)),
    subscribeToAll,
  };
}

/** Returns one function that calls all of `cleanups`. */
export function combineCleanups(cleanups) {
  return () => cleanups.forEach((cleanup) => cleanup());
}
