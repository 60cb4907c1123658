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
  -- When a pharmacy that had other hours began to work round the clock.
  became_24h_at timestamptz,
  retired_at timestamptz
);
CREATE INDEX ON pharmacies (eik);

-- A shop as a company's price files name it.
CREATE TABLE shops (
  id integer GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  eik text NOT NULL,
  brand text NOT NULL,
  ekatte text NOT NULL REFERENCES settlements,
  label text NOT NULL,
  pharmacy_id text NOT NULL REFERENCES pharmacies,
  UNIQUE (eik, ekatte, label)
);
