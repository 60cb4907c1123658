import groups from './atcGroups.json';

const PREFIX_LENGTHS = [7, 5, 4, 3];

/** A plain line on what each of a product's ATC groups is for. Empty when we have none. */
export const describeAtcGroup = (atcCodes, language) => {
  const lineFor = code =>
    PREFIX_LENGTHS.map(length => groups[code.slice(0, length)]).find(Boolean)?.[
      language
    ] ?? [];
  return [...new Set((atcCodes ?? '').split(', ').flatMap(lineFor))].join(' ');
};
