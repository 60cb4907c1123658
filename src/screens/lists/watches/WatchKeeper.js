import { useEffect, useEffectEvent } from 'react';
import { locateOffers } from '@neven/domain/offers';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { getOffers } from '../../../api/medicines';
import { showToast } from '../../../components/ToastHost';
import { useAnswer } from '../../../hooks/useAnswer';
import { useCollection } from '../../../hooks/useCollection';
import { usePharmacyDirectory } from '../../../hooks/usePharmacyDirectory';
import { checkWatch } from '../../../redux/slices/watchesSlice';
import { watches } from '../../../storage/collections/lists';
import { useListText } from '../useListText';
import { useNewsText } from './useNews';

// Its answer is fetched at launch, and again whenever the app or the connection comes back.
const PackWatcher = ({ watch: { id, town } }) => {
  const { t } = useTranslation();
  const text = useListText();
  const newsText = useNewsText();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const directory = usePharmacyDirectory({ skip: !town });
  const { value: offers, offlineSince, isFetching } = useAnswer(getOffers, id);
  const isLive = Boolean(
    offers && (!town || directory.value) && !offlineSince && !isFetching,
  );

  const announce = watch =>
    showToast(`${text.name(watch)}: ${newsText(watch).toLowerCase()}`, {
      action: {
        title: t('lists.open'),
        onPress: () => navigation.navigate('ShoppingLists', { tab: 'watches' }),
      },
    });
  // A check that can't be saved is made again next time.
  const check = useEffectEvent(() =>
    dispatch(checkWatch(id, locateOffers(offers, directory.byId, null))).then(
      news => news && announce(news),
      () => {},
    ),
  );

  useEffect(() => {
    if (isLive) {
      check();
    }
  }, [isLive, offers]);

  return null;
};

const WatchKeeper = () =>
  useCollection(watches).records.map(watch => (
    <PackWatcher key={watch.id} watch={watch} />
  ));

export default WatchKeeper;
