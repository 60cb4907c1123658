import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/EmptyState';
import ScreenFrame from '../../components/ScreenFrame';
import UnreadScreen from '../../components/UnreadScreen';
import { useCollection } from '../../hooks/useCollection';
import { cabinetItems } from '../../storage/collections/cabinet';
import ItemForm from './components/ItemForm';

/** Route params: an `itemId`, or for a new item its `draft` fields and whether it `scans` first. */
const CabinetItemScreen = ({ navigation, route: { params = {} } }) => {
  const { t } = useTranslation();
  const cabinet = useCollection(cabinetItems);
  // Kept as first found, so that the form stays drawn while it slides away after a delete.
  const [item, setItem] = useState();
  const found = cabinet.records.find(({ id }) => id === params.itemId);
  if (found && !item) {
    setItem(found);
  }

  if (cabinet.status !== 'ready') {
    return <UnreadScreen title={t('cabinet.item')} collection={cabinet} />;
  }
  if (params.itemId && !item) {
    return (
      <ScreenFrame title={t('cabinet.item')}>
        <EmptyState
          icon="medical-bag"
          title={t('cabinet.gone')}
          action={{
            title: t('common.close'),
            onPress: () => navigation.goBack(),
          }}
        />
      </ScreenFrame>
    );
  }
  return <ItemForm item={item} draft={params.draft} scans={params.scans} />;
};

export default CabinetItemScreen;
