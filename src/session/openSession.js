import mapValues from 'lodash/mapValues';
import memoize from 'lodash/memoize';
import { backend } from '../api/backend';
import { createStore } from '../redux/store';
import { withinMs } from '../utils/withinMs';

// A call that outlasts this is an upload or a dialog, not a write to the phone.
const LONGEST_WRITE_MS = 10000;

const isMethod = (service, name) =>
  typeof service[name] === 'function' && /^[a-z]/.test(String(name));

/** Lets calls through to the services that it guards, until it is closed. */
const createGate = () => {
  const underWay = new Set();
  let isClosed = false;

  const call = (service, name, args) => {
    if (isClosed) {
      return Promise.reject(new Error('The data has been deleted'));
    }
    const result = service[name](...args);
    const settled = Promise.allSettled([result]).then(() =>
      underWay.delete(settled),
    );
    underWay.add(settled);
    return result;
  };

  return {
    guard: service => {
      const methodNamed = memoize(
        name =>
          (...args) =>
            call(service, name, args),
      );
      return new Proxy(service, {
        get: (_, name) =>
          isMethod(service, name) ? methodNamed(name) : service[name],
      });
    },
    close: () => {
      isClosed = true;
      return withinMs(LONGEST_WRITE_MS, Promise.all(underWay));
    },
  };
};

/**
 * The store and the services that the app has until the user deletes everything. It reaches what
 * keeps data only through a gate, which `erase` closes for good, so nothing that began earlier
 * can write afterwards. `erase` resolves to whether everything went.
 */
export const openSession = given => {
  const gate = createGate();
  const services = mapValues(given, service =>
    service === given.keyValueStore || service?.erase
      ? gate.guard(service)
      : service,
  );
  const store = createStore(services);

  const erase = async () => {
    const closing = gate.close();
    store.dispatch(backend.util.resetApiState());
    await closing;
    const outcomes = await Promise.allSettled([
      given.keyValueStore.clear(),
      ...Object.values(given).map(async service => service?.erase?.()),
    ]);
    return outcomes.every(({ status }) => status === 'fulfilled');
  };

  return { services, store, erase };
};
