import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { selectIsInForeground } from '../../api/backend';
import ActionButton from '../../components/ActionButton';
import ScreenFrame from '../../components/ScreenFrame';
import Typography from '../../components/Typography';
import { addPhoto, replacePhoto } from '../../redux/slices/labReportsSlice';
import { useServices } from '../../services/context';
import { colors } from '../../styles/colors';
import LabDisclaimer from './components/LabDisclaimer';
import StepBack from './components/StepBack';
import FailureBanner from './draft/FailureBanner';

/** Route params: `draft` (`{id, memberId}`), and the file that the photo `replaces`, if any. */
const PageCameraScreen = ({
  route: {
    params: { draft, replaces },
  },
}) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const {
    labFiles,
    pageCamera: { Viewfinder },
  } = useServices();
  const viewfinder = useRef(null);
  const isFocused = useIsFocused();
  const isInForeground = useSelector(selectIsInForeground);
  const [status, setStatus] = useState('aiming');

  const takePhoto = async () => {
    setStatus('saving');
    try {
      const uri = await viewfinder.current.takePhoto();
      if (uri) {
        const name = await labFiles.keepPhoto(uri);
        await dispatch(
          replaces
            ? replacePhoto(draft, replaces, name)
            : addPhoto(draft, name),
        );
      }
      setStatus(uri ? 'saved' : 'aiming');
    } catch {
      setStatus('failed');
    }
  };

  if (status === 'saved') {
    return <StepBack />;
  }
  return (
    <ScreenFrame
      title={t('lab.camera.title')}
      footer={
        <>
          {status === 'failed' ? (
            <FailureBanner code="camera_failed" />
          ) : (
            <Typography kind="detail" align="center">
              {t('lab.camera.advice')}
            </Typography>
          )}
          <ActionButton
            icon="camera"
            title={t('lab.camera.shoot')}
            isBusy={status === 'saving'}
            onPress={takePhoto}
          />
          <LabDisclaimer isInFooter />
        </>
      }
    >
      <Viewfinder
        ref={viewfinder}
        isActive={isFocused && isInForeground}
        onError={() => setStatus('failed')}
        style={styles.viewfinder}
      />
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({
  viewfinder: { flex: 1, backgroundColor: colors.text },
});

export default PageCameraScreen;
