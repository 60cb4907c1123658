ALTER TABLE listings
  ADD chain text,
  ADD barcode text,
  ADD national_number text,
  -- The pack that the listing shows itself to be, without the help of its barcode.
  ADD witnessed_pack_id text,
  -- Why pack_id is null.
  ADD cause text;
CREATE INDEX ON listings (name);
CREATE INDEX ON listings (barcode) WHERE barcode IS NOT NULL;

-- A barcode means the pack that most chains give it to. Sister companies share their
-- mistakes, so a chain has one vote.
CREATE VIEW barcodes AS
SELECT barcode, pack_id, chains
FROM (
  SELECT barcode, witnessed_pack_id AS pack_id, array_agg(DISTINCT chain) AS chains,
         sum(count(DISTINCT chain)) OVER (PARTITION BY barcode) AS votes
  FROM listings
  WHERE barcode IS NOT NULL AND witnessed_pack_id IS NOT NULL
  GROUP BY barcode, witnessed_pack_id
) AS claims
WHERE cardinality(chains) * 2 > votes;

-- The operator's word on what a company means by a name. No pack means none in the registers.
CREATE TABLE listing_decisions (
  eik text NOT NULL,
  name text NOT NULL,
  pack_id text REFERENCES packs,
  PRIMARY KEY (eik, name)
);
