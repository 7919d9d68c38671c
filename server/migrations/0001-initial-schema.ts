/** A table of erasable JSON documents; see `document-repository.ts`. */
function createDocumentTables(documentTable: string): string {
  return `
CREATE TABLE ${documentTable} (
  document_id INTEGER PRIMARY KEY,
  json TEXT NOT NULL
) STRICT;

CREATE TABLE free_${documentTable} (
  byte_count INTEGER NOT NULL,
  document_id INTEGER NOT NULL,
  PRIMARY KEY (byte_count, document_id)
) STRICT, WITHOUT ROWID;

CREATE TRIGGER erase_${documentTable} AFTER INSERT ON free_${documentTable} BEGIN
  UPDATE ${documentTable} SET json = printf('%-*s', NEW.byte_count, 'null')
  WHERE document_id = NEW.document_id;
END;`;
}

/** Erases a row's document when the row is deleted or gets another document. */
function createErasureTriggers(table: string, documentTable: string): string {
  const triggerBody = `BEGIN
  INSERT INTO free_${documentTable} (byte_count, document_id)
  SELECT length(CAST(json AS BLOB)), document_id
  FROM ${documentTable} WHERE document_id = OLD.document_id;
END;`;
  return `
CREATE TRIGGER ${table}_after_delete AFTER DELETE ON ${table} ${triggerBody}
CREATE TRIGGER ${table}_after_update AFTER UPDATE OF document_id ON ${table} ${triggerBody}`;
}

/**
 * The account tables and the dataset tables share no key. They also keep no
 * time of a sign-in or an upload, which would correlate the two groups.
 */
export const INITIAL_SCHEMA = `
CREATE TABLE metadata (
  name TEXT PRIMARY KEY,
  value TEXT NOT NULL
) STRICT, WITHOUT ROWID;

-- Accounts

-- Document: {email, passwordHash}.
CREATE TABLE users (
  id TEXT PRIMARY KEY,
  email_sha256 BLOB NOT NULL UNIQUE,
  document_id INTEGER NOT NULL,
  role TEXT NOT NULL,
  language TEXT NOT NULL,
  home_region TEXT,
  created_at TEXT NOT NULL
) STRICT, WITHOUT ROWID;

CREATE TABLE tokens (
  token_hash BLOB PRIMARY KEY,
  user_id TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
  sequence_number INTEGER NOT NULL,
  UNIQUE (user_id, sequence_number)
) STRICT, WITHOUT ROWID;

CREATE TABLE reset_codes (
  user_id TEXT PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  code_hash BLOB NOT NULL,
  expires_at_ms INTEGER NOT NULL
) STRICT, WITHOUT ROWID;

CREATE TABLE attempt_counters (
  email_hash BLOB NOT NULL,
  scope TEXT NOT NULL,
  attempt_count INTEGER NOT NULL,
  expires_at_ms INTEGER NOT NULL,
  PRIMARY KEY (email_hash, scope)
) STRICT, WITHOUT ROWID;
CREATE INDEX attempt_counters_by_expiry ON attempt_counters (expires_at_ms);

-- Document: {institution, justification}.
CREATE TABLE scientist_requests (
  row_id INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  user_id TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
  document_id INTEGER NOT NULL,
  status TEXT NOT NULL,
  created_at TEXT NOT NULL,
  decided_at TEXT
) STRICT;
CREATE INDEX scientist_requests_by_user ON scientist_requests (user_id);

CREATE TABLE mail_outbox (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  user_id TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
  kind TEXT NOT NULL,
  attempt_count INTEGER NOT NULL DEFAULT 0,
  next_attempt_at_ms INTEGER NOT NULL DEFAULT 0,
  expires_at_ms INTEGER NOT NULL,
  UNIQUE (user_id, kind)
) STRICT;

-- Dataset

CREATE TABLE owners (
  owner_id BLOB PRIMARY KEY,
  last_change_number INTEGER NOT NULL,
  stored_byte_count INTEGER NOT NULL,
  deleted INTEGER NOT NULL DEFAULT 0
) STRICT, WITHOUT ROWID;

-- Document: the body of POST /observations without id and photos.
CREATE TABLE observations (
  row_id INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  owner_id BLOB NOT NULL REFERENCES owners,
  change_number INTEGER NOT NULL,
  deleted INTEGER NOT NULL,
  revision INTEGER,
  document_id INTEGER,
  UNIQUE (owner_id, change_number),
  CHECK (deleted = (document_id IS NULL))
) STRICT;

-- remote_key is NULL until the file is uploaded.
CREATE TABLE photos (
  observation_row_id INTEGER NOT NULL REFERENCES observations ON DELETE CASCADE,
  id TEXT NOT NULL,
  sort_index INTEGER NOT NULL,
  width INTEGER NOT NULL,
  height INTEGER NOT NULL,
  remote_key TEXT,
  byte_count INTEGER NOT NULL DEFAULT 0,
  PRIMARY KEY (observation_row_id, id)
) STRICT, WITHOUT ROWID;
CREATE UNIQUE INDEX photos_by_remote_key ON photos (remote_key)
  WHERE remote_key IS NOT NULL;

${createDocumentTables('account_documents')}
${createErasureTriggers('users', 'account_documents')}
${createErasureTriggers('scientist_requests', 'account_documents')}

${createDocumentTables('observation_documents')}
${createErasureTriggers('observations', 'observation_documents')}
`;
