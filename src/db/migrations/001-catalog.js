export default `
  CREATE TABLE metadata (key TEXT PRIMARY KEY, value TEXT NOT NULL);

  CREATE TABLE verses (
    date TEXT PRIMARY KEY,
    id TEXT NOT NULL,
    reference TEXT NOT NULL,
    text TEXT NOT NULL,
    translation TEXT NOT NULL
  );

  CREATE TABLE devotionals (
    date TEXT PRIMARY KEY,
    id TEXT NOT NULL,
    title TEXT NOT NULL,
    passageRef TEXT NOT NULL,
    passageText TEXT NOT NULL,
    translation TEXT NOT NULL,
    reflection TEXT NOT NULL,
    actionStep TEXT NOT NULL,
    promptId TEXT
  );

  CREATE TABLE meditations (
    id TEXT PRIMARY KEY,
    title TEXT NOT NULL,
    summary TEXT NOT NULL,
    theme TEXT NOT NULL,
    durationSec INTEGER NOT NULL,
    scriptureRef TEXT NOT NULL,
    scriptureText TEXT NOT NULL,
    translation TEXT NOT NULL,
    audioUrl TEXT NOT NULL,
    audioBytes INTEGER NOT NULL,
    captions TEXT NOT NULL
  );

  CREATE TABLE prompts (id TEXT PRIMARY KEY, category TEXT NOT NULL, text TEXT NOT NULL);

  CREATE TABLE breathing_patterns (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    inhale INTEGER NOT NULL,
    hold1 INTEGER NOT NULL,
    exhale INTEGER NOT NULL,
    hold2 INTEGER NOT NULL
  )
`;
