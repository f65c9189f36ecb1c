-- Up Migration

-- A record names its file's key before the file is uploaded, so the whole farm learns the key first.
-- Until the upload, only the user whose record named it may store a file under it.
CREATE TABLE file_claims (
  file_key uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE
);
CREATE INDEX ON file_claims (user_id);
