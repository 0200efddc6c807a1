/**
 * Migration N is at index N - 1, and `PRAGMA user_version` holds the number of the last one
 * applied. Append to this list; a released migration never changes. Each string is one statement.
 */
export const MIGRATIONS: string[][] = [
  // 1: initial schema
  [
    `CREATE TABLE meetings (
      id TEXT PRIMARY KEY,
      seriesId TEXT NOT NULL,
      title TEXT NOT NULL,
      type TEXT NOT NULL,
      granularity TEXT NOT NULL,
      language TEXT NOT NULL,
      participants TEXT NOT NULL,
      plannedDurationSec INTEGER,
      status TEXT NOT NULL,
      pauseReason TEXT,
      referenceDate TEXT NOT NULL,
      startedAt TEXT NOT NULL,
      endedAt TEXT,
      durationSec INTEGER NOT NULL,
      lastUtteranceSeq INTEGER NOT NULL,
      lastAnalyzedUtteranceSeq INTEGER NOT NULL,
      createdAt TEXT NOT NULL,
      updatedAt TEXT NOT NULL
    )`,
    "CREATE UNIQUE INDEX oneLiveMeeting ON meetings (status) WHERE status = 'live'",
    'CREATE INDEX meetingsByStart ON meetings (startedAt, id)',
    'CREATE INDEX meetingsBySeries ON meetings (seriesId, startedAt)',

    `CREATE TABLE utterances (
      id TEXT NOT NULL,
      meetingId TEXT NOT NULL REFERENCES meetings ON DELETE CASCADE,
      seq INTEGER NOT NULL,
      text TEXT NOT NULL,
      searchText TEXT NOT NULL,
      spokenAt TEXT NOT NULL,
      referenceDate TEXT NOT NULL,
      PRIMARY KEY (meetingId, seq)
    )`,

    `CREATE TABLE todos (
      id TEXT PRIMARY KEY,
      meetingId TEXT NOT NULL REFERENCES meetings ON DELETE CASCADE,
      position INTEGER NOT NULL,
      text TEXT NOT NULL,
      originalKey TEXT NOT NULL,
      assignee TEXT,
      assigneeKey TEXT NOT NULL,
      dueDate TEXT,
      dueText TEXT,
      source TEXT NOT NULL,
      done INTEGER NOT NULL,
      doneAt TEXT,
      sourceUtteranceSeq INTEGER,
      dismissed INTEGER NOT NULL,
      dismissedAt TEXT,
      edited INTEGER NOT NULL
    )`,
    'CREATE INDEX todosByMeeting ON todos (meetingId, position)',
    'CREATE INDEX openTodosByDueDate ON todos (dueDate) WHERE done = 0 AND dismissed = 0',
    `CREATE INDEX openTodosByAssignee ON todos (assigneeKey, dueDate)
      WHERE done = 0 AND dismissed = 0`,

    `CREATE TABLE agendaItems (
      meetingId TEXT NOT NULL REFERENCES meetings ON DELETE CASCADE,
      position INTEGER NOT NULL,
      text TEXT NOT NULL,
      done INTEGER NOT NULL,
      PRIMARY KEY (meetingId, position)
    )`,

    `CREATE TABLE wrapUps (
      meetingId TEXT PRIMARY KEY REFERENCES meetings ON DELETE CASCADE,
      decisions TEXT NOT NULL,
      pending TEXT NOT NULL,
      nextAgenda TEXT NOT NULL,
      generatedAt TEXT,
      model TEXT,
      errorMessage TEXT,
      edited INTEGER NOT NULL
    )`,

    `CREATE TABLE chunkSummaries (
      meetingId TEXT NOT NULL REFERENCES meetings ON DELETE CASCADE,
      fromSeq INTEGER NOT NULL,
      toSeq INTEGER NOT NULL,
      summary TEXT NOT NULL,
      PRIMARY KEY (meetingId, fromSeq)
    )`,

    `CREATE TABLE pendingAnalyses (
      id TEXT PRIMARY KEY,
      meetingId TEXT NOT NULL REFERENCES meetings ON DELETE CASCADE,
      kind TEXT NOT NULL,
      fromSeq INTEGER NOT NULL,
      toSeq INTEGER NOT NULL,
      attempts INTEGER NOT NULL,
      nextAttemptAt TEXT NOT NULL,
      lastFailure TEXT
    )`,
    'CREATE INDEX pendingAnalysesByMeeting ON pendingAnalyses (meetingId)',

    `CREATE TABLE settings (
      id INTEGER PRIMARY KEY CHECK (id = 1),
      defaultGranularity TEXT NOT NULL,
      defaultType TEXT NOT NULL,
      language TEXT NOT NULL,
      onDeviceOnly INTEGER NOT NULL,
      remindersEnabled INTEGER NOT NULL
    )`,

    'CREATE TABLE maintenance (isCompactionDue INTEGER NOT NULL)',
    'INSERT INTO maintenance VALUES (0)',
  ],
];
