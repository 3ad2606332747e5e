/** Returns the value stored under `key`, or null. Metadata is the app's own bookkeeping. */
export async function getMetadata(executor, key) {
  const row = await executor.getFirst('SELECT value FROM metadata WHERE key = ?', [key]);
  return row && JSON.parse(row.value);
}

export function setMetadata(executor, key, value) {
  return executor.run('INSERT OR REPLACE INTO metadata (key, value) VALUES (?, ?)', [
    key,
    JSON.stringify(value),
  ]);
}
