import { readOperator } from '../../../server/legal/operator.js';
import { DEMO_OPERATOR } from '../../demo/operator.js';

const day = '2027-01-02';

export default {
  'GET /about': {
    operator: readOperator(DEMO_OPERATOR),
    isDemo: true,
    sourceDates: { bda: day, ncpr: day, prices: day, pharmacies: day },
  },
  'POST /crashes': {},
  'POST /newsletter': { status: 'pending', token: 'f'.repeat(32) },
  'POST /newsletter/resend': { status: 'pending' },
  'POST /newsletter/status': { status: 'subscribed' },
  'POST /newsletter/unsubscribe': { status: 'unsubscribed' },
};
