import { useTranslation } from 'react-i18next';
import Card from '../../../components/Card';
import Chip from '../../../components/Chip';
import ChipRow from '../../../components/ChipRow';
import Passage from '../../../components/Passage';

const SubstanceGroup = ({ group: { heading, body, substances }, onFind }) => {
  const { t } = useTranslation();
  return (
    <Card>
      <Passage heading={heading} body={body} />
      <ChipRow>
        {substances.map(substance => (
          <Chip
            key={substance.name}
            isSelected
            icon="magnify"
            title={substance.name}
            aria-label={t('symptoms.find', { substance: substance.name })}
            onPress={() => onFind(substance)}
          />
        ))}
      </ChipRow>
    </Card>
  );
};

export default SubstanceGroup;
