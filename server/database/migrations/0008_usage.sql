-- Both tables hold a day and a count, never a time, so a row can't be tied to a request.
CREATE TABLE search_counts (
  day date NOT NULL,
  term text NOT NULL,
  searches integer NOT NULL,
  unanswered integer NOT NULL,
  PRIMARY KEY (day, term)
);

CREATE TABLE crash_counts (
  day date NOT NULL,
  fingerprint text NOT NULL,
  report jsonb NOT NULL,
  crashes integer NOT NULL DEFAULT 1,
  PRIMARY KEY (day, fingerprint)
);
