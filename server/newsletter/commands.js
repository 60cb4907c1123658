import { readFile } from 'node:fs/promises';
import { Option } from 'commander';
import { LANGUAGES } from '../http/language.js';
import { Refusal } from '../refusal.js';
import { comingWeek, composeIssue, publishIssue } from './issues.js';
import { issueMessage } from './messages.js';
import { clearNotes, medicinesNamedIn, saveNote } from './notes.js';
import { createOutbox } from './outbox.js';
import { readMailSettings } from './settings.js';

const LONGEST_NOTE = 20000;
const NOTHING_TO_SEND =
  'There is no note and no news, so there is nothing to send.';

const languageOption = () =>
  new Option('--language <code>').choices(LANGUAGES).default('bg');

const readNote = async path => {
  const bytes = await readFile(path).catch(() => {
    throw new Refusal('no_file', `There is no file to read at ${path}.`);
  });
  const markdown = new TextDecoder()
    .decode(bytes)
    .replace(/\r\n?/g, '\n')
    .trim();
  if (markdown.includes('\ufffd') || markdown.includes('\0')) {
    throw new Refusal('bad_note', 'Save the note as plain text in UTF-8.');
  }
  if (!markdown || markdown.length > LONGEST_NOTE) {
    throw new Refusal(
      'bad_note',
      `A note has 1 to ${LONGEST_NOTE} characters.`,
    );
  }
  return markdown;
};

const addNote = async (db, path, { language, namesMedicine }) => {
  const markdown = await readNote(path);
  const named = namesMedicine ? [] : await medicinesNamedIn(db, markdown);
  if (named.length > 0) {
    throw new Refusal(
      'names_medicine',
      `The newsletter promotes no medicine, and this note names ${named.join(', ')}. For a recall or a like notice, add --names-medicine.`,
    );
  }
  await saveNote(db, language, markdown);
  console.log('The note will open the next issue.');
};

const preview = async (db, { language, html }) => {
  const { publicUrl = '', operator } = readMailSettings(process.env);
  const content = await composeIssue(db, new Date());
  if (!content) {
    console.error(NOTHING_TO_SEND);
    return;
  }
  const reader = { publicUrl, language, token: 'preview' };
  const message = issueMessage(content, reader, operator);
  console.log(html ? message.html : `${message.subject}\n\n${message.text}`);
};

const printStatus = async db => {
  const { rows } = await db.query(
    `SELECT count(DISTINCT address_id) FILTER (WHERE confirmed_at IS NOT NULL) AS "Subscribers",
       count(*) FILTER (WHERE confirmed_at IS NULL) AS "Unconfirmed requests",
       (SELECT count(*) FROM newsletter_outbox) AS "Mails waiting",
       (SELECT coalesce(max(content->>'date'), 'none') FROM newsletter_issues) AS "Last issue"
     FROM newsletter_requests`,
  );
  Object.entries(rows[0]).forEach(entry => console.log(entry.join(': ')));
};

const sendEarly = async db => {
  const settings = readMailSettings(process.env);
  if (settings.missing.length > 0) {
    throw new Refusal('not_configured', `Set ${settings.missing.join(', ')}.`);
  }
  const now = new Date();
  const week = comingWeek(now);
  if (await composeIssue(db, now)) {
    const count = await publishIssue(db, week, now);
    console.log(
      `The issue due on ${week} ${count === null ? 'has already gone out' : `goes to ${count} now`}.`,
    );
  } else {
    console.log(NOTHING_TO_SEND);
  }
  const onFailure = error => {
    console.error(`A mail was not sent: ${error.message}`);
    process.exitCode = 1;
  };
  const outbox = createOutbox({ db, clock: Date, settings, onFailure });
  await outbox.deliver().finally(outbox.close);
  await printStatus(db);
};

export const addNewsletterCommands = ({ program, withDatabase }) => {
  const newsletter = program
    .command('newsletter')
    .description('the weekly e-mail');
  newsletter
    .command('note <file>')
    .description('open the next issue with this Markdown')
    .addOption(languageOption())
    .option('--names-medicine', 'allow the name of a medicine')
    .action(withDatabase(addNote));
  newsletter
    .command('clear-notes')
    .description('withdraw the notes that have not gone out')
    .action(withDatabase(clearNotes));
  newsletter
    .command('preview')
    .description('print the next issue as it stands')
    .addOption(languageOption())
    .option('--html', 'the HTML part in place of the text')
    .action(withDatabase(preview));
  newsletter
    .command('send')
    .description("send the next issue now, in place of Thursday's")
    .action(withDatabase(sendEarly));
  newsletter
    .command('status')
    .description('count subscribers and waiting mail')
    .action(withDatabase(printStatus));
};
