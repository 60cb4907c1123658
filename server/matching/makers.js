import { meaningOf } from './vocabulary.js';

// Each line is one company: its name in the registers, then its former names, parts and short names.
const KIN = `софарма sopharma нихфи унифарм unipharm медика
  тева teva актавис actavis ак акт бф балканфарма balkanpharma ратиофарм плива
  дансон ds дс ветпром
  sandoz хексал лек
  viatris виатрис mylan майлан милан meda upjohn
  haleon хейлиън хелеон glaxosmithkline gsk гск глаксо
  opella санофи sanofi авентис
  mcneil джонсън johnson kenvue кенвю
  reckitt реккит бенкизер rb
  boehringer бьорингер бюрингер
  pfizer пфайзер файзер
  bayer байер
  berlin менарини bch
  servier сервие
  gedeon рихтер
  richter гедеон
  worwag вьорваг
  boiron боарон
  heel хеел хил
  angelini анджелини csc цсц
  perrigo периго
  theiss тайс натурпродукт`
  .split('\n')
  .map(line => line.trim().split(' ').map(meaningOf));

export const MAKER_MEANINGS = new Set(KIN.flat());

/** The other names by which shops know a company that has these words. */
export const otherNamesOf = companyWords =>
  KIN.filter(([name]) => companyWords.includes(name)).flat();
