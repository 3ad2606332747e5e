export default `
  CREATE TABLE settings (key TEXT PRIMARY KEY, value TEXT NOT NULL);

  CREATE TABLE session_logs (
    id TEXT PRIMARY KEY,
    kind TEXT NOT NULL CHECK (kind IN ('devotional', 'meditation', 'breathing', 'anxious')),
    refId TEXT,
    title TEXT,
    startedAt TEXT NOT NULL,
    localDate TEXT NOT NULL,
    durationSec INTEGER NOT NULL,
    completed INTEGER NOT NULL,
    moodAfter INTEGER CHECK (moodAfter BETWEEN 1 AND 5),
    source TEXT NOT NULL CHECK (source IN ('phone', 'watch'))
  );
  CREATE INDEX session_logs_by_date ON session_logs (localDate);
  CREATE INDEX session_logs_by_start ON session_logs (startedAt, id);
  CREATE UNIQUE INDEX session_logs_one_per_devotional ON session_logs (refId)
    WHERE kind = 'devotional';

  -- The local dates that have a completed log, so that a streak reads one small row a day.
  -- A completed log never becomes incomplete.
  CREATE TABLE practice_days (localDate TEXT PRIMARY KEY) WITHOUT ROWID;
  CREATE TRIGGER practice_days_after_insert AFTER INSERT ON session_logs WHEN new.completed BEGIN
    INSERT INTO practice_days VALUES (new.localDate) ON CONFLICT DO NOTHING;
  END;
  CREATE TRIGGER practice_days_after_update AFTER UPDATE ON session_logs WHEN new.completed BEGIN
    INSERT INTO practice_days VALUES (new.localDate) ON CONFLICT DO NOTHING;
  END;

  -- "item" is a JSON copy of the verse or meditation, which may later leave the catalog.
  CREATE TABLE favorites (
    kind TEXT NOT NULL CHECK (kind IN ('verse', 'meditation')),
    refId TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    item TEXT NOT NULL,
    PRIMARY KEY (kind, refId)
  );

  -- "localPath" is relative to the audio directory, which moves when iOS updates the app.
  -- "meditation" is a JSON copy of the version that the file belongs to.
  CREATE TABLE downloads (
    meditationId TEXT PRIMARY KEY,
    localPath TEXT NOT NULL,
    bytes INTEGER NOT NULL,
    state TEXT NOT NULL CHECK (state IN ('queued', 'downloading', 'done', 'failed')),
    errorCode TEXT,
    meditation TEXT NOT NULL
  );

  CREATE TABLE reminders (
    slot TEXT PRIMARY KEY CHECK (slot IN ('morning', 'afternoon', 'evening')),
    enabled INTEGER NOT NULL,
    time TEXT NOT NULL,
    notificationId TEXT
  )
`;
