import { MAX_TAG_COUNT } from './journal';

/** Returns the fields of an entry that the backup holds. */
export function toBackupEntry(entry) {
  const { id, promptId, promptText = null, body, tags, createdAt, updatedAt, deleted } = entry;
  return { id, promptId, promptText, body, tags, createdAt, updatedAt, deleted };
}

/** Equal strings mean the same version of an entry. */
export function serializeVersion(entry) {
  return JSON.stringify(toBackupEntry(entry));
}

/**
 * Merges the server's version of an entry with the `local` one, which is null for an unknown id.
 * Returns the entries to store. Revisions decide, never timestamps.
 *
 * `local.isDirty` marks a change that the server has not confirmed, and `local.uploadedVersion`
 * is the last version sent without a reply.
 */
export function mergeRemoteEntry(local, remote, createId) {
  const remoteEntry = { ...toBackupEntry(remote), revision: remote.revision, isDirty: false };
  if (!local) return [remoteEntry];
  if (local.revision === remote.revision) return [];
  if (!local.isDirty || serializeVersion(local) === serializeVersion(remote)) return [remoteEntry];

  const localEntry = { ...toBackupEntry(local), revision: remote.revision, isDirty: true };
  const isOwnUpload = local.uploadedVersion === serializeVersion(remote);
  if (isOwnUpload) return [localEntry];

  // An edit takes precedence over a concurrent deletion.
  if (local.deleted) return [remoteEntry];
  if (remote.deleted) return [localEntry];

  const tags = [...new Set([...local.tags, ...remote.tags])];
  if (local.body === remote.body && tags.length <= MAX_TAG_COUNT) return [{ ...localEntry, tags }];
  return [remoteEntry, { ...localEntry, id: createId(), revision: null }];
}
