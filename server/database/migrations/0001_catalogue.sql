CREATE TABLE marks (name text PRIMARY KEY);

-- The last good edition of each register. Products and packs are derived from all of them.
CREATE TABLE registers (
  kind text PRIMARY KEY,
  edition date,
  imported_at timestamptz NOT NULL DEFAULT now(),
  entries json NOT NULL
);

-- Rows are never deleted from products and packs, since phones store their ids.
CREATE TABLE products (
  id text PRIMARY KEY,
  identity_keys text[] NOT NULL,
  registered boolean NOT NULL,
  facts jsonb NOT NULL
);

CREATE TABLE packs (
  id text PRIMARY KEY,
  product_id text NOT NULL REFERENCES products,
  identity_keys text[] NOT NULL,
  registered boolean NOT NULL,
  facts jsonb NOT NULL
);
CREATE INDEX ON packs (product_id);
