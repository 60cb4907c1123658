import nodemailer from 'nodemailer';
import { oneAtATime } from '../oneAtATime.js';
import { confirmationMessage, issueMessage } from './messages.js';

// With the pauses below, this is about two weeks.
const MOST_ATTEMPTS = 340;

// Taking a mail postpones it for longer than SMTP may take. If this server dies, another sends it then.
const TAKE_NEXT = `
  WITH taken AS (
    UPDATE newsletter_outbox SET attempts = attempts + 1, due_at = $1::timestamptz + interval '10 minutes'
    WHERE id = (
      SELECT id FROM newsletter_outbox WHERE due_at <= $1
      ORDER BY week NULLS FIRST, due_at LIMIT 1 FOR UPDATE SKIP LOCKED
    ) RETURNING *
  )
  SELECT taken.id, attempts, email, unsubscribe_token, confirm_token, language, content
  FROM taken
  JOIN newsletter_addresses addresses ON addresses.id = taken.address_id
  JOIN newsletter_requests requests ON requests.address_id = taken.address_id
    AND coalesce(token = request_token, confirmed_at IS NOT NULL)
  LEFT JOIN newsletter_issues USING (week)
  ORDER BY confirmed_at DESC LIMIT 1`;

const isAboutOneMail = ({ command, code }) =>
  command === 'RCPT TO' || code === 'EMESSAGE';

// Other permanent refusals, such as "relaying denied", are the operator's to mend.
const isNoSuchMailbox = ({ command, response }) =>
  command === 'RCPT TO' && /^5\d\d[ -]5\.1\.[1-3]\b/.test(response);

/** Sends the mail that waits in the database. Any number of servers may do so at once. */
export const createOutbox = ({ db, clock, settings, onFailure }) => {
  const { smtpUrl, from, publicUrl, operator } = settings;
  const transport = nodemailer.createTransport({
    url: smtpUrl,
    connectionTimeout: 15000,
    socketTimeout: 60000,
  });
  let isClosed = false;

  const send = ({ id, email, language, content, ...tokens }) => {
    const readerWith = token => ({ publicUrl, language, token });
    return transport.sendMail({
      from,
      to: email,
      // The same on every attempt, so that a mailbox can drop a repeat.
      messageId: `<${id}@${new URL(publicUrl).hostname}>`,
      ...(content
        ? issueMessage(content, readerWith(tokens.unsubscribe_token), operator)
        : confirmationMessage(readerWith(tokens.confirm_token))),
    });
  };

  const sendDue = async () => {
    while (!isClosed) {
      const now = new Date(clock.now());
      const [mail] = (await db.query(TAKE_NEXT, [now])).rows;
      if (!mail) {
        return;
      }
      const { reason: error } = (await Promise.allSettled([send(mail)]))[0];
      if (!error || isNoSuchMailbox(error) || mail.attempts >= MOST_ATTEMPTS) {
        await db.query('DELETE FROM newsletter_outbox WHERE id = $1', [
          mail.id,
        ]);
      } else {
        await db.query(
          'UPDATE newsletter_outbox SET due_at = $2::timestamptz + make_interval(mins => $3) WHERE id = $1',
          [mail.id, now, Math.min(2 ** (mail.attempts - 1), 60)],
        );
      }
      if (error) {
        onFailure(error);
        if (!isAboutOneMail(error)) {
          return;
        }
      }
    }
  };

  const rounds = oneAtATime(sendDue);
  return {
    /** Sends until nothing is due or SMTP fails. */
    deliver: rounds.run,
    /** Finishes the mail in hand, and leaves the rest waiting. */
    close: async () => {
      isClosed = true;
      await rounds.idle();
      transport.close();
    },
  };
};
