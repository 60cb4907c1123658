export const LANGUAGES = ['bg', 'en'];

/** English if `?lang` or, without it, Accept-Language begins with it. Otherwise Bulgarian. */
export const languageOf = ({ query, headers }) =>
  /^en\b/i.test(query.lang ?? headers['accept-language']) ? 'en' : 'bg';
