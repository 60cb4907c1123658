import bg from './bg.js';
import en from './en.js';

const TEXTS = { bg, en };
const EDITION_DATE = '07.01.2027';

/** The `terms`, `privacy` or `disclaimer` as `{title, edition, sections}`, for the app and the server's pages alike. */
export const legalDocument = (name, language, operator) => {
  const { edition, contact, [name]: document } = TEXTS[language];
  return {
    title: document.title,
    edition: edition(EDITION_DATE),
    sections: Object.entries({
      ...document.sections,
      ...(operator && contact(operator)),
    }).map(([heading, body]) => ({ heading, body })),
  };
};
