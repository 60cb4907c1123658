import { isConfirmed, isStale } from '@neven/domain/offers';
import { fullAddress } from '@neven/domain/pharmacies/links';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';

/** Items, areas and whole lists, written for the current language. */
export const useListText = () => {
  const { t } = useTranslation();
  const format = useFormat();

  const name = ({ product }) =>
    `${format.productName(product)} ${format.strength(product)}`.trim();
  const packs = ({ quantity, pack }) => `${quantity} × ${format.pack(pack)}`;

  /** How much of a total rests on unconfirmed or low stock, and how much on old prices. */
  const doubts = (lines, now) =>
    Object.entries({
      unconfirmed: lines.filter(({ offer }) => !isConfirmed(offer)),
      low: lines.filter(({ offer }) => offer.stock === 'low'),
      stale: lines.filter(({ offer }) => isStale(offer, now)),
    })
      .filter(([, doubted]) => doubted.length > 0)
      .map(([kind, { length }]) => ({
        kind,
        title:
          length === lines.length
            ? t(`lists.doubts.${kind}`)
            : t('lists.doubts.some', {
                doubt: t(`lists.doubts.${kind}`),
                some: length,
                all: lines.length,
              }),
      }));

  const whereToBuy = ({ pharmacy, lines, totalMinor }, now) => [
    '',
    t('lists.share.cheapest', {
      total: format.money(totalMinor),
      date: format.date(
        Math.min(...lines.map(({ offer }) => Date.parse(offer.updatedAt))),
      ),
    }),
    `${pharmacy.name}, ${fullAddress(pharmacy)}`,
    ...doubts(lines, now).map(({ title }) => title),
  ];

  return {
    name,
    packs,
    doubts,
    area: area =>
      area?.name ??
      (area
        ? t('lists.area.within', { kilometres: area.metres / 1000 })
        : t('lists.area.country')),
    toShare: (list, stop, now) =>
      [
        list.name,
        ...list.items.map(
          item =>
            `• ${format.productName(item.product)}, ${format.formAndStrength(item.product)}: ${packs(item)}`,
        ),
        ...(stop ? whereToBuy(stop, now) : []),
      ].join('\n'),
  };
};
