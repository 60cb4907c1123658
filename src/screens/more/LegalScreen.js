import { legalDocument } from '@neven/domain/legal/documents';
import { useTranslation } from 'react-i18next';
import { getAbout } from '../../api/about';
import Card from '../../components/Card';
import Passage from '../../components/Passage';
import ScreenFrame from '../../components/ScreenFrame';
import Typography from '../../components/Typography';
import { useAnswer } from '../../hooks/useAnswer';

/** Shows the document that its route is named after. */
const LegalScreen = ({ route }) => {
  const { t, i18n } = useTranslation();
  const { value, problem } = useAnswer(getAbout);
  const { title, edition, sections } = legalDocument(
    route.name.toLowerCase(),
    i18n.language,
    value?.operator,
  );
  return (
    <ScreenFrame scrolls title={title}>
      {sections.map(section => (
        <Card key={section.heading}>
          <Passage {...section} />
        </Card>
      ))}
      {problem && (
        <Typography kind="detail">{t('more.operatorUnknown')}</Typography>
      )}
      <Typography kind="caption" align="center">
        {edition}
      </Typography>
    </ScreenFrame>
  );
};

export default LegalScreen;
