CREATE TABLE feed_keys (
  name text PRIMARY KEY,
  eiks text[] NOT NULL,
  key_hash text NOT NULL UNIQUE,
  issued_at timestamptz NOT NULL DEFAULT now(),
  revoked_at timestamptz
);

CREATE TABLE pulls (
  -- A hash of the address, whose query may hold a secret.
  id text PRIMARY KEY,
  kind text NOT NULL,
  label text NOT NULL,
  -- The hash of each file that was last taken from there.
  digests jsonb NOT NULL DEFAULT '{}',
  changed_at timestamptz,
  problem text
);
