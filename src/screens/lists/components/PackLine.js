import { useFormat } from '../../../hooks/useFormat';
import PricedLine from '../../medicines/components/PricedLine';

/** A PricedLine that names a product and, where one is chosen, its pack. */
const PackLine = ({ product, pack, ...lineProps }) => {
  const format = useFormat();
  return (
    <PricedLine
      title={format.productName(product)}
      details={[
        [format.formAndStrength(product), pack && format.pack(pack)]
          .filter(Boolean)
          .join(' · '),
      ]}
      {...lineProps}
    />
  );
};

export default PackLine;
