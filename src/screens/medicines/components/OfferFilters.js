import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../../components/ActionButton';
import Chip from '../../../components/Chip';
import ChipRow from '../../../components/ChipRow';
import CountedButton from '../../../components/CountedButton';
import Sheet from '../../../components/modals/Sheet';
import FilterChips from '../../../components/pharmacy/FilterChips';
import SectionTitle from '../../../components/SectionTitle';
import Typography from '../../../components/Typography';
import DistancePicker from '../../lists/components/DistancePicker';
import { useListText } from '../../lists/useListText';
import { countLimits, OFFER_FILTERS } from '../useOffers';

/** A header's button, and the sheet that sets the `scope` of `useOffers`. */
export const OfferFilterButton = ({ scope, offerCount, onChange }) => {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const count = countLimits(scope);
  const close = () => setIsOpen(false);

  return (
    <>
      <CountedButton
        icon="tune-variant"
        count={count}
        label={t('prices.filters.button', { count })}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={t('prices.filters.title')} onClose={close}>
        <DistancePicker
          hasCountry
          selected={scope.area}
          onSelect={area => onChange({ ...scope, area })}
        />
        <SectionTitle>{t('prices.filters.pharmacy')}</SectionTitle>
        <ChipRow>
          <FilterChips
            names={OFFER_FILTERS}
            filters={scope.filters}
            onChange={filters => onChange({ ...scope, filters })}
          />
        </ChipRow>
        <Typography kind="detail">
          {t('pharmacies.filters.noneText')}
        </Typography>
        <ActionButton
          title={
            offerCount
              ? t('prices.filters.show', { count: offerCount })
              : t('prices.filters.done')
          }
          onPress={close}
        />
      </Sheet>
    </>
  );
};

/** What narrows the offers, as chips that each remove their own limit. */
export const ActiveFilters = ({ scope: { area, filters }, onChange }) => {
  const { t } = useTranslation();
  const text = useListText();
  const limits = [
    area && { name: text.area(area), without: { area: null, filters } },
    ...filters.map(filter => ({
      name: t(`pharmacies.filters.${filter}`),
      without: { area, filters: filters.filter(other => other !== filter) },
    })),
  ].filter(Boolean);

  return (
    limits.length > 0 && (
      <ChipRow scrolls>
        {limits.map(({ name, without }) => (
          <Chip
            key={name}
            isSelected
            icon="close"
            title={name}
            aria-label={t('prices.filters.remove', { name })}
            onPress={() => onChange(without)}
          />
        ))}
      </ChipRow>
    )
  );
};
