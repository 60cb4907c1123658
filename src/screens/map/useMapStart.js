import { useCallback, useEffect, useState } from 'react';
import { useServices } from '../../services/context';

/** The map's `status`: `starting`, `ready`, `failed`, or `absent` in a build with no key. */
export const useMapStart = () => {
  const { map } = useServices();
  const [status, setStatus] = useState('starting');
  const fail = useCallback(() => setStatus('failed'), []);
  const start = useCallback(() => {
    map.start().then(hasMap => setStatus(hasMap ? 'ready' : 'absent'), fail);
  }, [map, fail]);

  useEffect(start, [start]);
  return { status, fail, retry: start };
};
