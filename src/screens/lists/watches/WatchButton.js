import { useState } from 'react';
import { townNear } from '@neven/domain/basket/area';
import { MOST_WATCHES, sightingOf } from '@neven/domain/basket/watches';
import { answersTo } from '@neven/domain/records/catalogue';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import ActionButton from '../../../components/ActionButton';
import Banner from '../../../components/Banner';
import GlyphButton from '../../../components/GlyphButton';
import Sheet from '../../../components/modals/Sheet';
import { reportingFailure, showToast } from '../../../components/ToastHost';
import Typography from '../../../components/Typography';
import { useCollection } from '../../../hooks/useCollection';
import { useFormat } from '../../../hooks/useFormat';
import { usePharmacyDirectory } from '../../../hooks/usePharmacyDirectory';
import { selectPosition } from '../../../redux/slices/locationSlice';
import { startWatch } from '../../../redux/slices/watchesSlice';
import { watches } from '../../../storage/collections/lists';
import { colors } from '../../../styles/colors';
import AreaChips from '../components/AreaChips';
import PackLine from '../components/PackLine';
import { useLists } from '../useLists';
import { useUnwatch } from './useUnwatch';

/** The whole country, the town that the phone is in, and the towns of the user's lists. */
const useWatchAreas = () => {
  const position = useSelector(selectPosition);
  const { value: pharmacies = [] } = usePharmacyDirectory();
  const towns = [
    position && townNear(pharmacies, position)?.town,
    ...useLists().records.map(({ area }) => area),
  ].filter(area => area?.name);
  return [null, ...new Map(towns.map(town => [town.name, town])).values()];
};

const Promised = ({ sighting: { priceMinor } }) => {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <>
      <Typography>
        {priceMinor === null
          ? t('lists.watch.forReturn')
          : t('lists.watch.forFall', { price: format.money(priceMinor) })}
      </Typography>
      <Banner
        tone="neutral"
        title={t('lists.watch.when')}
        text={t('lists.watch.whenText')}
      />
    </>
  );
};

const NewWatch = ({ offers, isFull, onStart }) => {
  const { t } = useTranslation();
  const areas = useWatchAreas();
  const [town, setTown] = useState(areas[1] ?? null);
  if (isFull) {
    return <Banner title={t('lists.watch.full', { most: MOST_WATCHES })} />;
  }
  return (
    <>
      {areas.length > 1 && (
        <AreaChips
          label={t('lists.area.title')}
          areas={areas}
          selected={town}
          onSelect={setTown}
        />
      )}
      <Promised sighting={sightingOf(offers, town)} />
      <ActionButton
        title={t('lists.watch.start')}
        onPress={() => onStart(town)}
      />
    </>
  );
};

/** A header's button that starts or ends a pack's watch. `offers` are its located offers, once known. */
const WatchButton = ({ product, pack, offers, offlineSince }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const stop = useUnwatch();
  const [isOpen, setIsOpen] = useState(false);
  const { records } = useCollection(watches);
  const watch = records.find(({ id }) => answersTo(pack, id));
  const title = t(watch ? 'lists.watch.active' : 'lists.watch.title');

  const start = async town => {
    setIsOpen(false);
    if (
      await reportingFailure(
        dispatch(
          startWatch(
            { product, pack, town, offers },
            offlineSince ?? Date.now(),
          ),
        ),
      )
    ) {
      showToast(t('lists.watch.started'));
    }
  };

  return (
    <>
      <GlyphButton
        icon={watch ? 'eye-check' : 'eye-outline'}
        color={watch ? colors.brandText : undefined}
        label={title}
        disabled={!watch && !offers}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={title} onClose={() => setIsOpen(false)}>
        <PackLine product={product} pack={pack} />
        {watch ? (
          <>
            <Promised sighting={watch.seen} />
            <ActionButton
              look="outlined"
              title={t('lists.watch.stop')}
              onPress={() => {
                setIsOpen(false);
                stop(watch);
              }}
            />
          </>
        ) : (
          <NewWatch
            offers={offers}
            isFull={records.length >= MOST_WATCHES}
            onStart={start}
          />
        )}
      </Sheet>
    </>
  );
};

export default WatchButton;
