import { unitPrice } from '@neven/domain/packs';
import moment from 'moment';
import i18n from '../locales';

const MINUTE_MS = 60 * 1000;
// Keeps a figure and its unit on one line.
const NO_BREAK = '\u00a0';

export const createFormat = language => {
  const t = i18n.getFixedT(language);
  const isBulgarian = language === 'bg';
  const decimals = text =>
    isBulgarian ? text.replace(/(\d)\.(\d)/g, '$1,$2') : text;
  const number = (value, digits) =>
    decimals(digits === undefined ? String(value) : value.toFixed(digits));
  const money = (minor, digits = 2) =>
    `${number(minor / 100, digits)}${NO_BREAK}€`;
  const amount = (count, unit) =>
    `${number(count)}${NO_BREAK}${t(`units.${unit}`, { count, defaultValue: unit })}`;
  const localised = (product, field) =>
    (isBulgarian && product[`${field}Bg`]) || product[field];
  const strength = product =>
    decimals(product.strength).replace(/(\d) /g, `$1${NO_BREAK}`);

  return {
    number,
    money,
    amount,
    date: time => moment(time).format('DD.MM.YYYY'),
    dateTime: time => moment(time).format('DD.MM.YYYY, HH:mm'),

    distance: metres => {
      const rounded = Math.round(metres / 10) * 10;
      return rounded < 1000
        ? `${rounded}${NO_BREAK}${t('units.metre')}`
        : `${number(metres / 1000, metres < 9950 ? 1 : 0)}${NO_BREAK}${t('units.kilometre')}`;
    },

    ago: (time, now) => {
      const minutes = Math.floor((now - new Date(time)) / MINUTE_MS);
      if (minutes < 60) {
        return minutes < 1
          ? t('common.ago.now')
          : t('common.ago.minutes', { count: minutes });
      }
      const hours = Math.floor(minutes / 60);
      return hours < 24
        ? t('common.ago.hours', { count: hours })
        : t('common.ago.days', { count: Math.floor(hours / 24) });
    },

    productName: product => localised(product, 'name'),
    substance: product => localised(product, 'substance'),
    strength,
    formAndStrength: product =>
      [localised(product, 'form'), strength(product)].filter(Boolean).join(' '),
    pack: ({ size, unit, content }) =>
      content
        ? `${amount(size, unit)} × ${amount(content.amount, content.unit)}`
        : amount(size, unit),

    /** `0,06 € / табл.`, or null for a single piece. */
    unitPrice: (priceMinor, pack) => {
      const price = unitPrice(priceMinor, pack);
      return (
        price &&
        `${money(price.minor, price.minor < 5 ? 3 : 2)} / ${t([`units.short.${price.unit}`, 'units.short.piece'])}`
      );
    },
  };
};
