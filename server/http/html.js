import escapeHtml from 'escape-html';

class Markup {
  constructor(text) {
    this.text = text;
  }
}

const toText = value => {
  if (Array.isArray(value)) {
    return value.map(toText).join('');
  }
  return value instanceof Markup ? value.text : escapeHtml(value ?? '');
};

export const trusted = text => new Markup(text);

/** A template whose values are escaped, unless they are markup themselves. */
export const markup = (strings, ...values) =>
  trusted(String.raw({ raw: strings }, ...values.map(toText)));

export const LINK_STYLE = 'color:#A65600';
export const BUTTON_STYLE =
  'display:inline-block;padding:14px 24px;border:0;border-radius:12px;background:#F7941E;color:#2B2B2B;font:inherit;font-weight:bold;text-decoration:none;cursor:pointer';

export const heading = text =>
  markup`<h2 style="margin:24px 0 8px;font-size:18px">${text}</h2>`;

export const paragraph = text => markup`<p>${text}</p>`;

/** A whole document, for a browser or a mail program. Its styles are inline, and it loads nothing. */
export const renderDocument = ({ language, title, body }) =>
  markup`<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title}</title>
</head>
<body style="margin:0;padding:16px;background:#F6F6F6;color:#2B2B2B;font:16px/1.5 Lato,Arial,sans-serif">
<div role="main" style="max-width:600px;margin:0 auto;padding:24px;border-top:4px solid #F7941E;border-radius:12px;background:#FFFFFF;overflow-wrap:anywhere">
<p style="margin:0;font-weight:bold;${LINK_STYLE}">Невен</p>
<h1 style="margin:8px 0 16px;font-size:22px;line-height:1.3">${title}</h1>
${body}
</div>
</body>
</html>`.text;

export const sendDocument = (reply, document) =>
  reply.type('text/html; charset=utf-8').send(renderDocument(document));
