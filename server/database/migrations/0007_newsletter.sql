-- An address is subscribed once one of its requests is confirmed.
CREATE TABLE newsletter_addresses (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  email text NOT NULL UNIQUE,
  unsubscribe_token text NOT NULL UNIQUE
);

-- One phone's request to subscribe. A phone learns only of its own request, never of the address.
-- An unconfirmed one outlives its address, since its end would tell that somebody unsubscribed.
CREATE TABLE newsletter_requests (
  token text PRIMARY KEY,
  confirm_token text NOT NULL UNIQUE,
  address_id bigint REFERENCES newsletter_addresses ON DELETE SET NULL,
  language text NOT NULL,
  expires_at timestamptz NOT NULL,
  confirmed_at timestamptz
);
CREATE INDEX ON newsletter_requests (address_id);

-- Limits confirmation mail to one mailbox, also after its address is erased.
CREATE TABLE newsletter_confirmations (
  fingerprint text NOT NULL,
  sent_at timestamptz NOT NULL
);
CREATE INDEX ON newsletter_confirmations (fingerprint);

-- The operator's Markdown for the next issue.
CREATE TABLE newsletter_notes (
  language text PRIMARY KEY,
  markdown text NOT NULL
);

-- An empty week has no content.
CREATE TABLE newsletter_issues (
  week date PRIMARY KEY,
  composed_at timestamptz NOT NULL,
  content jsonb
);

-- Mail that waits: a request's confirmation, or a week's issue.
CREATE TABLE newsletter_outbox (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  address_id bigint NOT NULL REFERENCES newsletter_addresses ON DELETE CASCADE,
  request_token text REFERENCES newsletter_requests ON DELETE CASCADE,
  week date REFERENCES newsletter_issues,
  attempts integer NOT NULL DEFAULT 0,
  due_at timestamptz NOT NULL,
  CHECK ((request_token IS NULL) <> (week IS NULL))
);
CREATE INDEX ON newsletter_outbox (week NULLS FIRST, due_at);
CREATE INDEX ON newsletter_outbox (address_id);
CREATE INDEX ON newsletter_outbox (request_token);
