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

/** One version keeps the id. The other's text, if it differs, becomes a new entry. */
function resolveConflict(local, remote, createId) {
  const createCopy = (entry) => ({ ...entry, id: createId(), revision: null, isDirty: true });

  if (local.deleted || remote.deleted) {
    // An edit takes precedence over a deletion, whose text stays restorable.
    const [kept, deleted] = local.deleted ? [remote, local] : [local, remote];
    const hasOwnText = deleted.body !== '' && deleted.body !== kept.body;
    return hasOwnText ? [kept, createCopy(deleted)] : [kept];
  }

  const tags = [...new Set([...local.tags, ...remote.tags])];
  if (local.body === remote.body && tags.length <= MAX_TAG_COUNT) return [{ ...local, tags }];
  return [remote, createCopy(local)];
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

  return resolveConflict(localEntry, remoteEntry, createId);
}
