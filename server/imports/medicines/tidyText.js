import { foldText } from '@neven/domain/text/fold';

/** The registers type some words with a letter of the other script. */
const inOneScript = name => {
  const folded = foldText(name);
  return name.replace(/[a-zа-я]/gi, (letter, at) =>
    letter === letter.toLowerCase() ? folded[at] : folded[at].toUpperCase(),
  );
};

const capitalised = word => word[0] + word.slice(1).toLowerCase();

/** Without shouting and stray marks. Other short words in capitals are abbreviations: ACC, SR, МИГ. */
export const tidyName = name =>
  name &&
  inOneScript(name)
    .replace(/[®™]|,$/g, '')
    .replace(/ ?- ?/g, '-')
    .replace(/\s+/g, ' ')
    .replace(/[A-ZА-Я]{4,}|\b(MAX|DUO|HOT|FLU|GEL|NEO)\b/g, capitalised)
    .replace(/ (за|и|от|без|for|and|with|с(?= вкус))(?= )/gi, word =>
      word.toLowerCase(),
    )
    .replace(/^\p{Ll}(?!\S*\p{Lu})/u, letter => letter.toUpperCase())
    .trim();

export const tidyForm = form =>
  form
    .toLowerCase()
    .replace(/ ?- ?/g, '-')
    .replace(/(film|prolonged|modified) (?=coated|release)/, '$1-')
    .replace('losenge', 'lozenge')
    .replace('siringe', 'syringe')
    .replace('cutatenous', 'cutaneous')
    .replace(/\.$/, '');

export const tidyStrength = strength =>
  strength
    .replace(/ ?\/ ?/g, '/')
    .replace(/ ?\+ ?/g, ' + ')
    .replace(/(\d),(\d)/g, '$1.$2')
    .replace(/(\d)(?=[a-zµμ])/gi, '$1 ')
    .replace(/ %/g, '%')
    .replace(/micrograms?|mcg/gi, 'µg');
