import { useState } from 'react';
import { MOST_FILE_BYTES, MOST_PAGES } from '@neven/domain/lab/limits';
import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { addPhoto, setPdf } from '../../../redux/slices/labReportsSlice';
import { useServices } from '../../../services/context';

/**
 * The ways to add pages to a draft, within the limits. `refusal` is the code of the last one that
 * failed. Only the viewer can count a PDF's pages, so a chosen one waits in `pdfToOpen`, its props.
 */
export const usePageIntake = draft => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { labFiles, pageCamera } = useServices();
  const [isBusy, setIsBusy] = useState(false);
  const [refusal, setRefusal] = useState(null);
  const [pdfToOpen, setPdfToOpen] = useState(null);

  const attempting =
    intake =>
    async (...args) => {
      setIsBusy(true);
      setRefusal(null);
      setRefusal(await intake(...args).catch(() => 'not_added'));
      setIsBusy(false);
    };

  const takePhoto = async replaces => {
    if (!(await pageCamera.requestAccess())) {
      return 'camera_refused';
    }
    navigation.navigate('PageCamera', {
      draft: { id: draft.id, memberId: draft.memberId },
      replaces,
    });
    return null;
  };

  const pickPhotos = async () => {
    const room = MOST_PAGES - draft.files.length;
    const uris = await labFiles.pickPhotos(room);
    for (const uri of uris.slice(0, room)) {
      await dispatch(addPhoto(draft, await labFiles.keepPhoto(uri)));
    }
    return uris.length > room ? 'too_many_photos' : null;
  };

  const openPdf = async name => {
    const uri = await labFiles.locate(name);
    return new Promise(resolve =>
      setPdfToOpen({
        uri,
        onLoad: pageCount =>
          resolve(
            pageCount > MOST_PAGES
              ? { fault: 'too_many_pages' }
              : { pageCount },
          ),
        onError: fault => resolve({ fault }),
      }),
    ).finally(() => setPdfToOpen(null));
  };

  const pickPdf = async () => {
    const picked = await labFiles.pickPdf();
    if (!picked || picked.size > MOST_FILE_BYTES) {
      return picked && 'file_too_large';
    }
    const { name, size } = await labFiles.keepPdf(picked.uri);
    const { fault = null, pageCount } =
      size > MOST_FILE_BYTES
        ? { fault: 'file_too_large' }
        : await openPdf(name);
    await (fault
      ? labFiles.remove([name])
      : dispatch(setPdf(draft, name, pageCount)));
    return fault;
  };

  return {
    isBusy,
    refusal,
    pdfToOpen,
    takePhoto: attempting(takePhoto),
    pickPhotos: attempting(pickPhotos),
    pickPdf: attempting(pickPdf),
  };
};
