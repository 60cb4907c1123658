import { MOST_FILE_MB, MOST_PAGES } from '@neven/domain/lab/limits';
import { useTranslation } from 'react-i18next';
import ListRow from '../../../components/ListRow';
import RowGroup from '../../../components/RowGroup';
import SectionTitle from '../../../components/SectionTitle';

export const LIMITS = { pages: MOST_PAGES, megabytes: MOST_FILE_MB };

const ICONS = {
  takePhoto: 'camera-outline',
  pickPhotos: 'image-multiple-outline',
  pickPdf: 'file-pdf-box',
};

// A report is photos or one PDF, never both.
const offerFor = ({ files, source }) => {
  if (files.length === 0) {
    return { title: 'first', ways: Object.keys(ICONS) };
  }
  return source === 'pdf'
    ? { title: 'replace', ways: ['pickPdf'] }
    : { title: 'more', ways: ['takePhoto', 'pickPhotos'] };
};

const SourceRows = ({ draft, intake }) => {
  const { t } = useTranslation();
  const { title, ways } = offerFor(draft);
  return (
    draft.files.length < MOST_PAGES && (
      <>
        <SectionTitle>{t(`lab.sources.${title}`, LIMITS)}</SectionTitle>
        <RowGroup>
          {ways.map(way => (
            <ListRow
              key={way}
              icon={ICONS[way]}
              title={t(`lab.sources.${way}.title`)}
              text={t(`lab.sources.${way}.text`, LIMITS)}
              disabled={intake.isBusy}
              onPress={() => intake[way]()}
            />
          ))}
        </RowGroup>
      </>
    )
  );
};

export default SourceRows;
