import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import Banner from '../../../components/Banner';
import Chip from '../../../components/Chip';
import ChipRow from '../../../components/ChipRow';
import { useServices } from '../../../services/context';
import { colors } from '../../../styles/colors';
import { layout, radius } from '../../../styles/layout';
import { usePageUris } from '../usePageUris';
import ZoomedPhoto from './ZoomedPhoto';

/** A report's original, opened at `firstPage`. `style` sizes its frame. */
const PageViewer = ({ report: { source, files }, firstPage, style }) => {
  const { t } = useTranslation();
  const { PdfView } = useServices().pdfViewer;
  const { uriOf, isMissing } = usePageUris(files);
  const [page, setPage] = useState(firstPage ?? 1);
  const uri = uriOf(files[source === 'pdf' ? 0 : page - 1]);

  if (isMissing) {
    return (
      <Banner
        tone="neutral"
        icon="file-hidden"
        title={t('lab.errors.pages_missing.title')}
        text={t('lab.pages.notInBackup')}
      />
    );
  }
  return (
    <>
      <View testID="original" style={[styles.frame, style]}>
        {uri &&
          (source === 'pdf' ? (
            <PdfView uri={uri} page={page} style={layout.fill} />
          ) : (
            <ZoomedPhoto uri={uri} label={t('lab.pages.number', { page })} />
          ))}
      </View>
      {files.length > 1 && (
        <ChipRow scrolls role="radiogroup" aria-label={t('lab.pages.original')}>
          {files.map((name, at) => (
            <Chip
              key={name}
              role="radio"
              title={t('lab.pages.number', { page: at + 1 })}
              isSelected={page === at + 1}
              onPress={() => setPage(at + 1)}
            />
          ))}
        </ChipRow>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  frame: {
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radius.card,
    borderColor: colors.border,
    backgroundColor: colors.divider,
  },
});

export default PageViewer;
