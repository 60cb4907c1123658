import { useTranslation } from 'react-i18next';
import { getPacks, getProduct } from '../../api/medicines';
import Pending from '../../components/Pending';
import ScreenFrame from '../../components/ScreenFrame';
import { useAnswer } from '../../hooks/useAnswer';
import { usePollingWhileShown } from '../../hooks/usePollingWhileShown';
import MedicineOverview from './components/MedicineOverview';

/** Route params: `productId`, and optionally the `packId` and the `area` to show first. */
const MedicineDetailScreen = ({ route: { params } }) => {
  const { t } = useTranslation();
  const polling = usePollingWhileShown();
  const product = useAnswer(getProduct, params.productId, polling);
  const packs = useAnswer(getPacks, params.productId, polling);

  if (!product.value || !packs.value) {
    return (
      <ScreenFrame scrolls title={t('medicines.detail')}>
        <Pending answers={[product, packs]} />
      </ScreenFrame>
    );
  }
  return (
    <MedicineOverview
      key={params.productId}
      product={product.value}
      packs={packs.value}
      firstPackId={params.packId}
      firstArea={params.area}
      answers={[product, packs]}
    />
  );
};

export default MedicineDetailScreen;
