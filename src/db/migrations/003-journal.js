export default `
  -- The last four columns hold the backup state, which domain/backupMerge.js describes.
  CREATE TABLE journal_entries (
    id TEXT PRIMARY KEY,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    deleted INTEGER NOT NULL,
    tags TEXT NOT NULL,
    searchText TEXT NOT NULL,
    promptId TEXT,
    promptText TEXT,
    body TEXT NOT NULL,
    revision INTEGER,
    isDirty INTEGER NOT NULL,
    isRejected INTEGER NOT NULL DEFAULT 0,
    uploadedVersion TEXT
  );
  -- With "searchText" in the index, a search reads only the rows that match.
  CREATE INDEX journal_entries_by_creation ON journal_entries (createdAt, id, searchText)
    WHERE deleted = 0;
  CREATE INDEX journal_entries_by_tags ON journal_entries (tags) WHERE deleted = 0;
  CREATE INDEX journal_entries_restorable ON journal_entries (updatedAt, id)
    WHERE deleted = 1 AND body <> '';
  CREATE INDEX journal_entries_dirty ON journal_entries (isRejected, revision) WHERE isDirty = 1;

  -- "id" is the entry's id. "baseBody" is its body when editing began, or NULL for a new entry.
  CREATE TABLE journal_drafts (
    id TEXT PRIMARY KEY,
    promptId TEXT,
    promptText TEXT,
    body TEXT NOT NULL,
    tags TEXT NOT NULL,
    baseBody TEXT,
    updatedAt TEXT NOT NULL
  )
`;
