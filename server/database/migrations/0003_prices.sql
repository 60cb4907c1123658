-- A product as one company names it.
CREATE TABLE listings (
  id integer GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  eik text NOT NULL,
  code text NOT NULL,
  name text NOT NULL,
  pack_id text REFERENCES packs,
  UNIQUE (eik, code, name)
);
CREATE INDEX ON listings (pack_id, eik) INCLUDE (id);

-- For each company and source: the file in force, and perhaps a later one that is held.
CREATE TABLE price_files (
  id integer GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  eik text NOT NULL,
  source text NOT NULL CHECK (source IN ('state', 'feed')),
  brand text NOT NULL,
  -- Null for a feed that has sent only changes.
  priced_at timestamptz,
  changed_at timestamptz,
  row_count integer NOT NULL DEFAULT 0,
  shop_ids integer[] NOT NULL DEFAULT '{}',
  omits_stock boolean NOT NULL DEFAULT false,
  held_cause text
);
CREATE INDEX ON price_files (eik);

-- Offers hang on listings, not packs, so a new match takes effect without a new import.
-- There are no foreign keys here: checking them would double an import's time.
CREATE TABLE offers (
  file_id integer NOT NULL,
  listing_id integer NOT NULL,
  shop_id integer NOT NULL,
  price_minor integer NOT NULL,
  priced_at timestamptz NOT NULL,
  stocked_at timestamptz,
  stock text NOT NULL DEFAULT 'unknown',
  -- The feed told only the stock, so the price follows the state's file.
  has_state_price boolean NOT NULL DEFAULT false,
  PRIMARY KEY (file_id, listing_id, shop_id)
);

-- A summary of `offers`, so that judging prices never has to read them all.
CREATE TABLE listing_prices (
  file_id integer NOT NULL,
  listing_id integer NOT NULL,
  shop_count integer NOT NULL,
  lowest_minor integer NOT NULL,
  median_minor integer NOT NULL,
  highest_minor integer NOT NULL,
  PRIMARY KEY (listing_id, file_id)
);
CREATE INDEX ON listing_prices (file_id);

CREATE TABLE price_bounds (
  pack_id text PRIMARY KEY,
  median_minor integer,
  ceiling_minor integer,
  allowed int8range NOT NULL,
  has_outliers boolean NOT NULL
);

-- The operator's word on prices outside the bounds. It lapses if the listing's pack changes.
CREATE TABLE price_decisions (
  listing_id integer NOT NULL REFERENCES listings,
  pack_id text NOT NULL,
  accepted int8range NOT NULL DEFAULT 'empty',
  rejected int8range NOT NULL DEFAULT 'empty',
  PRIMARY KEY (listing_id, pack_id)
);

CREATE TABLE daily_prices (
  pack_id text NOT NULL,
  day date NOT NULL,
  lowest_minor integer NOT NULL,
  median_minor integer NOT NULL,
  pharmacy_count integer NOT NULL,
  PRIMARY KEY (pack_id, day)
);

CREATE VIEW price_sources AS
SELECT id AS file_id, eik, source, brand, greatest(priced_at, changed_at) AS priced_at, row_count, shop_ids
FROM price_files WHERE held_cause IS NULL;

CREATE VIEW priced_shops AS
SELECT shop_id, max(priced_at) AS updated_at
FROM price_sources, unnest(shop_ids) AS shop_id GROUP BY shop_id;

-- LATERAL with OFFSET 0 pins these views to their keys. Left free, the planner misjudges
-- a file that is newer than its statistics, and takes minutes where these take milliseconds.
CREATE VIEW current_listings AS
SELECT listings.id AS listing_id, listings.eik, listings.pack_id, priced.*
FROM listings, LATERAL (
  SELECT file_id, source, shop_count, lowest_minor, median_minor, highest_minor
  FROM listing_prices, LATERAL (
    SELECT source FROM price_files WHERE price_files.id = file_id AND held_cause IS NULL OFFSET 0
  ) AS file
  WHERE listing_id = listings.id OFFSET 0
) AS priced;

CREATE VIEW listing_reach AS
SELECT DISTINCT ON (listing_id) listing_id, shop_count, lowest_minor, median_minor, highest_minor
FROM current_listings ORDER BY listing_id, shop_count DESC;

CREATE VIEW judged_listings AS
SELECT listed.*, bounds.*, decided.*
FROM current_listings AS listed
LEFT JOIN LATERAL (
  SELECT allowed, has_outliers, ceiling_minor, price_bounds.median_minor AS pack_median_minor
  FROM price_bounds WHERE pack_id = listed.pack_id OFFSET 0
) AS bounds ON true
LEFT JOIN LATERAL (
  SELECT accepted, rejected FROM price_decisions
  WHERE (listing_id, pack_id) = (listed.listing_id, listed.pack_id) OFFSET 0
) AS decided ON true;

-- Every offer that is fit to serve.
CREATE VIEW pack_offers AS
SELECT pack_id, pharmacy_id, eik, source, price_minor, stock, updated_at
FROM judged_listings AS listed, LATERAL (
  SELECT (SELECT pharmacy_id FROM shops WHERE id = shop_id), price_minor,
         -- The state's offer stands in for a feed's held price, but not for its word that none is left.
         CASE WHEN has_outliers AND source = 'state' AND EXISTS (
           SELECT FROM current_listings AS fed, LATERAL (
             SELECT FROM offers AS held
             WHERE (held.file_id, held.listing_id, held.shop_id) = (fed.file_id, fed.listing_id, offers.shop_id)
               AND held.stock = 'out' AND NOT allowed @> held.price_minor::bigint
             OFFSET 0
           ) AS held
           WHERE (fed.pack_id, fed.eik, fed.source) = (listed.pack_id, listed.eik, 'feed')
         ) THEN 'out' ELSE stock END AS stock,
         CASE WHEN has_state_price THEN least(priced_at, stocked_at)
              ELSE greatest(priced_at, stocked_at) END AS updated_at
  FROM offers
  WHERE (file_id, listing_id) = (listed.file_id, listed.listing_id)
    AND (has_outliers IS NOT TRUE OR allowed @> price_minor::bigint OR accepted @> price_minor::bigint)
  OFFSET 0
) AS offer
WHERE pack_id IS NOT NULL AND pharmacy_id IS NOT NULL;

-- One offer for each pharmacy: its feed's before the state's, and its cheapest that can be had.
CREATE FUNCTION served_offers(pack text, oldest timestamptz, eiks text[] DEFAULT NULL)
RETURNS SETOF pack_offers STABLE LANGUAGE sql AS $$
  SELECT DISTINCT ON (pharmacy_id COLLATE "C") * FROM pack_offers
  WHERE pack_id = pack AND updated_at >= oldest AND (eiks IS NULL OR eik = ANY(eiks))
  ORDER BY pharmacy_id COLLATE "C", source = 'state', stock = 'out', price_minor
$$;

-- The listings with prices that are not served, and that the operator has not settled.
CREATE VIEW held_listings AS
SELECT listing_id, pack_id,
       CASE WHEN max(price_minor) > ceiling_minor * 1.1 THEN 'over_ceiling'
            WHEN max(price_minor) > pack_median_minor THEN 'over_median'
            ELSE 'under_median' END AS cause,
       count(DISTINCT shop_id)::integer AS shop_count,
       min(price_minor) AS lowest_minor, max(price_minor) AS highest_minor,
       pack_median_minor AS median_minor, ceiling_minor
FROM judged_listings AS listed, LATERAL (
  SELECT shop_id, price_minor FROM offers
  WHERE NOT allowed @> int8range(lowest_minor, highest_minor, '[]')
    AND (file_id, listing_id) = (listed.file_id, listed.listing_id)
    AND (price_minor::bigint <@ ANY(ARRAY[allowed, accepted, rejected])) IS NOT TRUE
  OFFSET 0
) AS offer
GROUP BY listing_id, pack_id, pack_median_minor, ceiling_minor;
