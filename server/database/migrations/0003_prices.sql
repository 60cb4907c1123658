-- A product as one company names it.
CREATE TABLE listings (
  id integer GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  eik text NOT NULL,
  code text NOT NULL,
  name text NOT NULL,
  pack_id text REFERENCES packs,
  UNIQUE (eik, code, name)
);
CREATE INDEX ON listings (pack_id) INCLUDE (id);

CREATE TABLE price_sources (
  eik text PRIMARY KEY,
  brand text NOT NULL,
  priced_at timestamptz NOT NULL
);

-- Offers hang on listings, not packs, so a new match takes effect without a new import.
-- There are no foreign keys here: checking them would double an import's time.
CREATE TABLE offers (
  listing_id integer NOT NULL,
  shop_id integer NOT NULL,
  updated_at timestamptz NOT NULL,
  price_minor integer NOT NULL,
  stock text NOT NULL DEFAULT 'unknown',
  PRIMARY KEY (listing_id, shop_id) INCLUDE (updated_at, price_minor, stock)
);

CREATE VIEW pack_offers AS
SELECT listings.pack_id, shops.pharmacy_id, offers.price_minor, offers.stock, offers.updated_at
FROM offers
JOIN listings ON listings.id = offers.listing_id
JOIN shops ON shops.id = offers.shop_id
WHERE listings.pack_id IS NOT NULL;
