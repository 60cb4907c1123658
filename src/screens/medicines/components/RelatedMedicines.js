import { View } from 'react-native';
import OfflineLabel from '../../../components/OfflineLabel';
import Pending from '../../../components/Pending';
import Typography from '../../../components/Typography';
import { layout } from '../../../styles/layout';
import MedicineCard from './MedicineCard';

/** The products of an answer under a line of advice, or `emptyText`. */
const RelatedMedicines = ({ answer, advice, emptyText, limit, onOpen }) => {
  if (!answer.value) {
    return <Pending answers={[answer]} count={2} />;
  }
  return (
    <View style={layout.stack}>
      <Typography kind="detail">
        {answer.value.length > 0 ? advice : emptyText}
      </Typography>
      {answer.value.length > 0 && <OfflineLabel answers={[answer]} />}
      {answer.value.slice(0, limit).map(product => (
        <MedicineCard
          key={product.id}
          comparesUnits
          product={product}
          onOpen={onOpen}
        />
      ))}
    </View>
  );
};

export default RelatedMedicines;
