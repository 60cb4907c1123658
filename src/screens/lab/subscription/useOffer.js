import { useCallback, useEffect, useState } from 'react';
import { useServices } from '../../../services/context';

/** The store's offer, asked for again when the network returns. */
export const useOffer = isOnline => {
  const { billing } = useServices();
  const [answer, setAnswer] = useState({});

  const reload = useCallback(() => {
    setAnswer({});
    billing.getOffer().then(
      offer => setAnswer({ offer }),
      () => setAnswer({ hasFailed: true }),
    );
  }, [billing]);
  useEffect(reload, [reload, isOnline]);

  return { ...answer, reload };
};
