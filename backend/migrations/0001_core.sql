-- Up Migration

-- One row. A restore gives it a new epoch, which tells devices that their cursors are void.
CREATE TABLE server_state (
  only_row boolean PRIMARY KEY DEFAULT true CHECK (only_row),
  epoch text NOT NULL DEFAULT gen_random_uuid()
);
INSERT INTO server_state DEFAULT VALUES;

-- A farm or an organisation, as a holder of records. Writers lock this row and advance its clock
-- (microseconds since 1970), so the order of stamps is the order of commits.
CREATE TABLE spaces (
  id uuid PRIMARY KEY,
  clock bigint NOT NULL DEFAULT 0
);

CREATE TABLE organisations (
  id uuid PRIMARY KEY REFERENCES spaces,
  name text NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL REFERENCES organisations,
  email text NOT NULL UNIQUE,
  display_name text NOT NULL,
  password_hash text NOT NULL,
  unit_system text NOT NULL DEFAULT 'metric' CHECK (unit_system IN ('metric', 'imperial')),
  locale text NOT NULL DEFAULT 'en',
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON users (org_id);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  access_hash bytea NOT NULL UNIQUE,
  access_expires_at timestamptz NOT NULL,
  refresh_hash bytea NOT NULL UNIQUE,
  previous_refresh_hash bytea UNIQUE,
  refresh_expires_at timestamptz NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE farms (
  id uuid PRIMARY KEY REFERENCES spaces,
  org_id uuid NOT NULL REFERENCES organisations,
  name text NOT NULL,
  location jsonb,
  time_zone text NOT NULL,
  currency text NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON farms (org_id);

CREATE TABLE memberships (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  farm_id uuid NOT NULL REFERENCES farms,
  user_id uuid NOT NULL REFERENCES users,
  role text NOT NULL CHECK (role IN ('manager', 'consultant', 'precision', 'grower', 'staff')),
  UNIQUE (user_id, farm_id)
);
CREATE INDEX ON memberships (farm_id);

-- The catalogues that a farm sees: its own organisation's and its advisers'.
CREATE VIEW farm_catalogues AS
  SELECT id AS farm_id, org_id FROM farms
  UNION
  SELECT m.farm_id, u.org_id FROM memberships m JOIN users u ON u.id = m.user_id
  WHERE m.role IN ('consultant', 'precision');

-- Every synced record. A catalogue record lives in its organisation's space and has a copy in each
-- farm that sees it, so a pull is one range scan. `data` is json, not jsonb: pulls send it as it is.
CREATE TABLE records (
  space_id uuid NOT NULL,
  id uuid NOT NULL,
  entity text NOT NULL,
  stamp bigint NOT NULL,
  deleted boolean NOT NULL,
  copied_from uuid,
  tags text[] NOT NULL,
  -- Jobs only. A chain with no open job is history, which devices load last.
  chain_id uuid,
  open boolean NOT NULL DEFAULT false,
  data json NOT NULL,
  PRIMARY KEY (id, space_id)
) WITH (toast_tuple_target = 8160); -- By default a typical job is just large enough to be compressed on every write.
CREATE INDEX ON records (space_id, stamp);
CREATE INDEX ON records (space_id, chain_id) WHERE open;
CREATE INDEX ON records USING gin (tags) WITH (fastupdate = off);
CREATE INDEX ON records (space_id, copied_from) WHERE copied_from IS NOT NULL;

-- Outbox items already applied, so that a retry changes nothing.
CREATE TABLE receipts (
  item_id uuid NOT NULL,
  user_id uuid NOT NULL,
  version integer NOT NULL,
  PRIMARY KEY (item_id, user_id)
);

CREATE TABLE media (
  file_key uuid PRIMARY KEY,
  farm_id uuid NOT NULL REFERENCES farms,
  uploader_id uuid NOT NULL,
  name text NOT NULL,
  mime_type text NOT NULL,
  size bigint NOT NULL,
  sha256 text NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now()
);
