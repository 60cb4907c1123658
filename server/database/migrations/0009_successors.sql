-- The row that this one turned out to be. Phones may hold either id.
ALTER TABLE products ADD successor_id text REFERENCES products;
ALTER TABLE packs ADD successor_id text REFERENCES packs;
