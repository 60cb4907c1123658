CREATE TABLE settlements (
  ekatte text PRIMARY KEY,
  name text NOT NULL,
  is_town boolean NOT NULL,
  municipality text NOT NULL,
  province text NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL
);

CREATE TABLE pharmacies (
  id text PRIMARY KEY,
  name text NOT NULL,
  chain text,
  eik text,
  ekatte text REFERENCES settlements,
  city text NOT NULL,
  address text NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  approximate boolean NOT NULL,
  phone text,
  hours jsonb NOT NULL DEFAULT '[]',
  is_24h boolean NOT NULL DEFAULT false,
  nhif_contract boolean,
  green_rx boolean,
  created_at timestamptz NOT NULL DEFAULT now(),
  updated_at timestamptz NOT NULL DEFAULT now(),
  -- When a pharmacy that was already listed began to work round the clock.
  became_24h_at timestamptz,
  retired_at timestamptz,
  retired_by_operator boolean NOT NULL DEFAULT false,
  -- No list has it: it stands for a price file's shop that is tied to no other.
  from_shop boolean NOT NULL DEFAULT false
);
CREATE INDEX ON pharmacies (ekatte);

CREATE TABLE pharmacy_sources (
  name text PRIMARY KEY,
  kind text NOT NULL CHECK (kind IN ('chain', 'list', 'osm')),
  imported_at timestamptz NOT NULL,
  -- A later list that would retire many, until the operator accepts it.
  held jsonb,
  held_at timestamptz
);

-- What one source says of one pharmacy. An entry that is no longer listed stays,
-- so that a pharmacy which comes back has its old id.
CREATE TABLE pharmacy_entries (
  source text NOT NULL,
  key text NOT NULL,
  pharmacy_id text NOT NULL REFERENCES pharmacies DEFERRABLE INITIALLY DEFERRED,
  facts jsonb NOT NULL,
  is_listed boolean NOT NULL,
  PRIMARY KEY (source, key)
);
CREATE INDEX ON pharmacy_entries (pharmacy_id);

-- A shop as a company's price files name it.
CREATE TABLE shops (
  id integer GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  eik text NOT NULL,
  brand text NOT NULL,
  ekatte text NOT NULL REFERENCES settlements,
  label text NOT NULL,
  -- Null while its pharmacy is retired.
  pharmacy_id text REFERENCES pharmacies,
  -- The operator's decision: another pharmacy, or the shop's own approximate one.
  chosen_pharmacy_id text,
  UNIQUE (eik, ekatte, label)
);
CREATE INDEX ON shops (pharmacy_id);
