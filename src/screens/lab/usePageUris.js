import { useEffect, useState } from 'react';
import { useServices } from '../../services/context';

/** `uriOf(name)` is undefined until the file is found. A report from a backup `isMissing` its files. */
export const usePageUris = names => {
  const { labFiles } = useServices();
  const [uris, setUris] = useState({});
  const unlocated = names.find(name => !(name in uris));

  useEffect(() => {
    if (unlocated) {
      labFiles
        .locate(unlocated)
        .catch(() => null)
        .then(uri => setUris(known => ({ ...known, [unlocated]: uri })));
    }
  }, [labFiles, unlocated]);

  return {
    uriOf: name => uris[name],
    isMissing: names.some(name => uris[name] === null),
  };
};
