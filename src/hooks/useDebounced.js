import { useEffect, useMemo, useState } from 'react';
import debounce from 'lodash/debounce';

/** The value once it has stood still for `ms`. */
export const useDebounced = (value, ms) => {
  const [settled, setSettled] = useState(value);
  const settle = useMemo(() => debounce(setSettled, ms), [ms]);

  useEffect(() => {
    settle(value);
    return settle.cancel;
  }, [settle, value]);

  return settled;
};
