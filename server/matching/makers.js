import { meaningOf } from './vocabulary.js';

// Each line is one company: its name in the registers, then its former names, parts and short names.
const KIN = `софарма sopharma нихфи унифарм unipharm медика вт вета ветафарма
  тева teva актавис actavis ак акт бф балканфарма balkanpharma ратиофарм плива троя
  дансон danhson ds дс ветпром
  sandoz хексал лек sdz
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
  theiss тайс натурпродукт
  medochemie медокеми
  stada щада
  чайкафарма чайка
  химакс хим chemax
  адифарм ади
  антибиотик разград абр
  сайра сз
  polpharma полфарма полфа варшава wzf
  pharmacia usp юсп`
  .split('\n')
  .map(line => line.trim().split(' ').map(meaningOf));

const companyByName = new Map(
  KIN.flatMap(names => names.map(name => [name, names])),
);

export const MAKER_MEANINGS = new Set(companyByName.keys());

export const isOneCompany = (a, b) =>
  companyByName.get(a.meaning)?.includes(b.meaning) ?? false;

/** The other names by which shops know a company that has these words. */
export const otherNamesOf = companyWords =>
  KIN.filter(([name]) => companyWords.includes(name)).flat();
