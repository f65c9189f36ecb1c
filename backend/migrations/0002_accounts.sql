-- Up Migration

-- Whoever starts an organisation administers it. Colleagues who join it do not.
ALTER TABLE users ADD phone text NOT NULL DEFAULT '', ADD org_admin boolean NOT NULL DEFAULT true;

ALTER TABLE memberships ADD created_at timestamptz NOT NULL DEFAULT clock_timestamp();

-- A product's label outlives the farm that it was uploaded to.
ALTER TABLE media DROP CONSTRAINT media_farm_id_fkey;

-- Mailed codes. Only the device that asked holds the ticket, and the code is hashed together with it,
-- so nobody can find a code by trying every number against this table.
CREATE TABLE mail_codes (
  ticket_hash bytea PRIMARY KEY,
  purpose text NOT NULL CHECK (purpose IN ('signUp', 'reset')),
  email text NOT NULL,
  code_hash bytea NOT NULL,
  -- Set once the code is used, to recognise it if it is typed again.
  spent_hash bytea,
  guesses integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON mail_codes (email);

CREATE TABLE throttles (
  key bytea PRIMARY KEY,
  count integer NOT NULL,
  expires_at timestamptz NOT NULL
);

-- A row is deleted once it is sent, refused for good or too old, since it may hold a code.
CREATE TABLE mail_queue (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  recipient text NOT NULL,
  subject text NOT NULL,
  body text NOT NULL,
  attempts integer NOT NULL DEFAULT 0,
  due_at timestamptz NOT NULL DEFAULT now(),
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON mail_queue (due_at);

-- An offer, to whoever proves an address, of a place on a farm or in an organisation.
CREATE TABLE invitations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  space_id uuid NOT NULL REFERENCES spaces,
  email text NOT NULL,
  kind text NOT NULL CHECK (kind IN ('farm', 'handOver', 'organisation')),
  role text CHECK (role IN ('manager', 'consultant', 'precision', 'grower', 'staff')),
  inviter_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  expires_at timestamptz NOT NULL,
  UNIQUE (email, space_id),
  CHECK ((kind = 'organisation') = (role IS NULL))
);
CREATE INDEX ON invitations (space_id);
