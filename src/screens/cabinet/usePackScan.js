import { useRef, useState } from 'react';
import { readPackCode } from '@neven/domain/cabinet/packCode';
import { useDispatch } from 'react-redux';
import { findByBarcode } from '../../api/barcodes';
import { isNotFound } from '../../api/http';
import { useCollection } from '../../hooks/useCollection';
import { useFormat } from '../../hooks/useFormat';
import { sliceOf } from '../../redux/collectionSlice';
import { scannedPacks } from '../../storage/collections/cabinet';
import { draftOf } from './draftOf';

/** Scans a pack into the form. `status` is `idle`, `scanning`, or a key of `cabinet.scan.status`. */
export const usePackScan = ({ startsOpen, fill, getLabel }) => {
  const dispatch = useDispatch();
  const format = useFormat();
  const { records: earlierScans } = useCollection(scannedPacks);
  const [status, setStatus] = useState(startsOpen ? 'scanning' : 'idle');
  const [possibleExpiries, setPossibleExpiries] = useState([]);
  const barcode = useRef(null);

  const identify = async code => {
    const earlier = earlierScans.find(({ id }) => id === code);
    if (earlier) {
      const { id, updatedAt, ...draft } = earlier;
      return draft;
    }
    const { product, pack } = await dispatch(findByBarcode(code));
    return draftOf(product, pack, format);
  };

  const read = async text => {
    const code = readPackCode(text);
    if (!code) {
      setStatus('unreadable');
      return;
    }
    if (barcode.current && barcode.current !== code.barcode) {
      // Nothing of the first pack may pass for the second's.
      fill({ label: '', productId: null, substanceKey: null, expiry: '' });
    }
    barcode.current = code.barcode;
    setStatus('searching');
    setPossibleExpiries(code.possibleExpiries);
    if (code.expiry) {
      fill({ expiry: code.expiry });
    }
    const labelBefore = getLabel();
    const { draft, problem } = await identify(code.barcode).then(
      found => ({ draft: found }),
      error => ({ problem: isNotFound(error) ? 'unknown' : 'unreachable' }),
    );
    // A slow answer must not overwrite a later scan, or a name typed meanwhile.
    if (barcode.current === code.barcode) {
      if (draft && getLabel() === labelBefore) {
        fill(draft);
      }
      setStatus(problem ?? (code.expiry ? 'found' : 'foundWithoutExpiry'));
    }
  };

  return {
    status,
    setStatus,
    possibleExpiries,
    read,
    // The item itself is already saved, so a failure here is not worth a message.
    remember: item =>
      barcode.current &&
      dispatch(
        sliceOf(scannedPacks).save({
          ...item,
          id: barcode.current,
          updatedAt: new Date().toISOString(),
        }),
      ).catch(() => {}),
  };
};
