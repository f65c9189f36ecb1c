-- Up Migration

-- A yield or soil file whose points wait on the media volume while the user confirms what they are.
CREATE TABLE layer_imports (
  id uuid PRIMARY KEY,
  farm_id uuid NOT NULL REFERENCES farms ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  percent_done smallint NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL DEFAULT now()
);
