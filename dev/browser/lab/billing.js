import { createBilling } from '../../../native/billing/createBilling';
import { createHttp } from '../../../src/api/http';
import { createSandboxStore } from '../../store/sandboxStore';
import { showPanel } from '../panels';

const SWITCHES = {
  'Approve payments': { payment: 'approved', isDown: false },
  'Hold payments': { payment: 'pending' },
  'Cancel payments': { payment: 'cancelled' },
  'Refund the subscription': { isRefunded: true },
  'Take the store down': { isDown: true },
};

export const createSandboxBilling = apiUrl => {
  const store = createSandboxStore(window.localStorage);
  showPanel(
    'Sandbox store',
    Object.entries(SWITCHES).map(([title, changes]) => ({
      title,
      onPress: () => store.change(changes),
    })),
  );
  return createBilling(store, createHttp(apiUrl));
};
