import { inSofia } from '@neven/domain/sofiaTime';
import MarkdownIt from 'markdown-it';
import {
  BUTTON_STYLE,
  heading,
  LINK_STYLE,
  markup,
  paragraph,
  renderDocument,
  trusted,
} from '../http/html.js';
import { TEXTS } from './texts.js';

// A picture would tell its host who opened the mail.
const markdown = new MarkdownIt({ linkify: true }).disable('image');

// A message is a list of blocks, each written as `text` and as `html`.
const plain = text => ({ text, html: paragraph(text) });

const small = text => ({
  text,
  html: markup`<p style="color:#636E72;font-size:14px">${text}</p>`,
});

const link = (title, url, style) => ({
  text: `${title}: ${url}`,
  html: paragraph(markup`<a href="${url}" style="${style}">${title}</a>`),
});

const list = (title, lines) => ({
  text: [title, ...lines.map(line => `- ${line}`)].join('\n'),
  html: markup`${heading(title)}<ul style="margin:0 0 24px;padding-left:20px">${lines.map(line => markup`<li>${line}</li>`)}</ul>`,
});

const messageOf = (language, subject, blocks) => {
  const present = blocks.filter(Boolean);
  return {
    subject,
    text: present.map(({ text }) => text).join('\n\n'),
    html: renderDocument({
      language,
      title: subject,
      body: present.map(({ html }) => html),
    }),
  };
};

const linkTo = (page, { publicUrl, token, language }) =>
  `${publicUrl}/newsletter/${page}?token=${token}&lang=${language}`;

/** `reader` is `{publicUrl, token, language}`. */
export const confirmationMessage = reader => {
  const texts = TEXTS[reader.language].confirmation;
  return messageOf(reader.language, texts.subject, [
    plain(texts.text),
    link(texts.action, linkTo('confirm', reader), BUTTON_STYLE),
    small(texts.footer),
  ]);
};

export const issueMessage = (content, reader, operator) => {
  const { notes, prices } = content;
  const texts = TEXTS[reader.language].issue;
  const note = notes && (notes[reader.language] ?? Object.values(notes)[0]);
  const unsubscribeUrl = linkTo('unsubscribe', reader);
  const pharmacyLines = ({ named, othersCount }) => [
    ...named.map(({ city, name, address }) =>
      [`${city}: ${name}`, address].filter(Boolean).join(', '),
    ),
    ...(othersCount > 0 ? [texts.others(othersCount)] : []),
  ];
  const subject = texts.subject(inSofia(content.date).format('DD.MM.YYYY'));

  return {
    ...messageOf(reader.language, subject, [
      note && { text: note, html: trusted(markdown.render(note)) },
      ...['roundTheClock', 'added'].map(
        part =>
          content[part] && list(texts[part], pharmacyLines(content[part])),
      ),
      prices && list(texts.prices, texts.priceLines(prices)),
      small(texts.footer),
      operator && small(`${operator.name}, ${operator.address}`),
      link(texts.unsubscribe, unsubscribeUrl, LINK_STYLE),
    ]),
    list: { unsubscribe: unsubscribeUrl },
    headers: { 'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click' },
  };
};
