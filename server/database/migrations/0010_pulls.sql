-- The hash of a state file's bytes, so that a pull knows it whichever address or command brought it.
ALTER TABLE price_files ADD digest text;

-- An address that has left the settings keeps its digests, in case it returns.
ALTER TABLE pulls ADD retired boolean NOT NULL DEFAULT false;
