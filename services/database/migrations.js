// Entry n takes the database from version n to n + 1. A released entry never changes.
// Instants are milliseconds since 1970, days are "YYYY-MM-DD" and flags are 0 or 1.

export const MIGRATIONS = [
  `CREATE TABLE profile (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    birthDate TEXT,
    createdAt INTEGER NOT NULL
  );
  CREATE TABLE settings (
    id TEXT PRIMARY KEY NOT NULL CHECK (id = 'singleton'),
    dailyGoalMin INTEGER NOT NULL CHECK (dailyGoalMin IN (3, 5, 10, 15)),
    keepScreenOn INTEGER NOT NULL,
    rotationLock TEXT NOT NULL CHECK (rotationLock IN ('off', 'portrait', 'landscape')),
    soundOn INTEGER NOT NULL,
    hapticsOn INTEGER NOT NULL,
    motionOn INTEGER NOT NULL,
    lastSceneId TEXT,
    onboardingDone INTEGER NOT NULL
  );
  CREATE TABLE goalChanges (
    localDate TEXT PRIMARY KEY NOT NULL,
    dailyGoalMin INTEGER NOT NULL
  );
  CREATE TABLE reminders (
    id TEXT PRIMARY KEY NOT NULL,
    time TEXT NOT NULL UNIQUE,
    enabled INTEGER NOT NULL,
    notificationId TEXT
  );
  CREATE TABLE favourites (
    sceneId TEXT PRIMARY KEY NOT NULL,
    addedAt INTEGER NOT NULL
  );
  CREATE TABLE sessions (
    id TEXT PRIMARY KEY NOT NULL,
    startedAt INTEGER NOT NULL,
    endedAt INTEGER NOT NULL,
    durationSec INTEGER NOT NULL CHECK (durationSec BETWEEN 1 AND 3600),
    sceneIds TEXT NOT NULL,
    source TEXT NOT NULL CHECK (source IN ('timer', 'manual')),
    localDate TEXT NOT NULL,
    utcOffsetMin INTEGER NOT NULL
  );
  CREATE INDEX sessionsByDay ON sessions (localDate);
  CREATE TABLE checkpoint (
    id TEXT PRIMARY KEY NOT NULL,
    startedAt INTEGER NOT NULL,
    endedAt INTEGER NOT NULL,
    durationSec INTEGER NOT NULL,
    sceneIds TEXT NOT NULL,
    source TEXT NOT NULL,
    localDate TEXT NOT NULL,
    utcOffsetMin INTEGER NOT NULL
  );
  CREATE TABLE photos (
    id TEXT PRIMARY KEY NOT NULL,
    localUri TEXT NOT NULL,
    sortOrder INTEGER NOT NULL,
    addedAt INTEGER NOT NULL
  );
  CREATE TABLE unlocks (
    milestoneId TEXT PRIMARY KEY NOT NULL,
    unlockedAt INTEGER NOT NULL,
    seen INTEGER NOT NULL
  );`,
];
