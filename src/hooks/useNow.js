import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { selectIsInForeground } from '../api/backend';

const MINUTE_MS = 60 * 1000;

/** The time, renewed as each minute begins and when the app comes back. */
export const useNow = () => {
  const [now, setNow] = useState(Date.now);
  const isInForeground = useSelector(selectIsInForeground);

  useEffect(() => {
    const hasMinutePassed =
      Math.floor(Date.now() / MINUTE_MS) !== Math.floor(now / MINUTE_MS);
    const timer = setTimeout(
      () => setNow(Date.now()),
      hasMinutePassed ? 0 : MINUTE_MS - (Date.now() % MINUTE_MS),
    );
    return () => clearTimeout(timer);
  }, [now, isInForeground]);

  return now;
};
