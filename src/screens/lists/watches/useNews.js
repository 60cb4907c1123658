import { newsOf } from '@neven/domain/basket/watches';
import { useTranslation } from 'react-i18next';
import { useCollection } from '../../../hooks/useCollection';
import { useFormat } from '../../../hooks/useFormat';
import { watches } from '../../../storage/collections/lists';

export const useNewsCount = () =>
  useCollection(watches).records.filter(newsOf).length;

/** Gives a function from a watch to its news in words, or null. */
export const useNewsText = () => {
  const { t } = useTranslation();
  const format = useFormat();
  return watch => {
    const news = newsOf(watch);
    const { seen, latest } = watch;
    return (
      news &&
      t(`lists.watch.news.${news}`, {
        fall: format.money(seen.priceMinor - latest.priceMinor),
      })
    );
  };
};
