-- Up Migration

-- A farm's account on the machinery platform. The tokens are encrypted with MACHINERY_TOKEN_KEY.
CREATE TABLE machinery_links (
  farm_id uuid PRIMARY KEY REFERENCES farms ON DELETE CASCADE,
  linked_by uuid NOT NULL,
  tokens bytea NOT NULL,
  -- The account is that person's, so the link ends when they leave the farm.
  FOREIGN KEY (linked_by, farm_id) REFERENCES memberships (user_id, farm_id) ON DELETE CASCADE
);

-- Sign-ins to the platform that are under way, by the hash of their OAuth state.
CREATE TABLE machinery_link_requests (
  state_hash bytea PRIMARY KEY,
  farm_id uuid NOT NULL,
  user_id uuid NOT NULL,
  expires_at timestamptz NOT NULL,
  FOREIGN KEY (user_id, farm_id) REFERENCES memberships (user_id, farm_id) ON DELETE CASCADE
);

-- How far one controller file's contents have got into one of the platform's organisations.
CREATE TABLE machine_uploads (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  farm_id uuid NOT NULL REFERENCES farms ON DELETE CASCADE,
  file_id uuid NOT NULL,
  content_key uuid NOT NULL,
  organisation_id text NOT NULL,
  sender_id uuid NOT NULL,
  attempts integer NOT NULL DEFAULT 1,
  remote_id text,
  uploaded boolean NOT NULL DEFAULT false,
  -- One send at a time works on a row. A claim lapses, in case its process dies.
  claimed_until timestamptz NOT NULL,
  UNIQUE (farm_id, file_id, content_key, organisation_id)
);

-- A row with no remote id is a transfer that was asked for and never confirmed.
CREATE TABLE machine_transfers (
  upload_id uuid NOT NULL REFERENCES machine_uploads ON DELETE CASCADE,
  machine_id text NOT NULL,
  remote_id text,
  progress text CHECK (progress IN ('sent', 'delivered', 'rejected')),
  sent_at timestamptz NOT NULL DEFAULT now(),
  next_check_at timestamptz,
  PRIMARY KEY (upload_id, machine_id)
);
CREATE INDEX ON machine_transfers (next_check_at) WHERE next_check_at IS NOT NULL;
