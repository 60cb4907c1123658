import { inSofia, sofiaDate } from '@neven/domain/sofiaTime';

const twentyTablets = { id: 'twenty', size: 20, unit: 'tablet', content: null };
const availability = { lowestPriceMinor: 112, pharmacyCount: 2 };

const paracetamol = {
  id: 'paracetamol',
  name: 'Paracetamol Sopharma',
  nameBg: 'Парацетамол Софарма',
  substance: 'Paracetamol',
  substanceBg: 'парацетамол',
  substanceKey: 'paraCetamol',
  atcCode: 'N02BE01',
  form: 'tablet',
  formBg: 'таблетки',
  strength: '500 mg',
  holder: null,
  rxRequired: false,
  registered: true,
  inCatalogue: true,
  cheapestPack: twentyTablets,
  ...availability,
};
const panadol = {
  ...paracetamol,
  id: 'panadol',
  name: 'Panadol',
  nameBg: 'Панадол',
};

const offer = {
  packId: twentyTablets.id,
  currency: 'EUR',
  updatedAt: new Date().toISOString(),
};

export default {
  'GET /products': [paracetamol, panadol],
  'GET /products/{id}': paracetamol,
  'GET /products/{id}/packs': [
    {
      ...twentyTablets,
      ...availability,
      productId: paracetamol.id,
      rxRequired: false,
      nationalNumbers: ['900000'],
      ceilingMinor: 188,
      ceilingDate: '2027-01-02',
      reimbursement: null,
    },
  ],
  'GET /products/{id}/alternatives': [panadol],
  'GET /products/{id}/same-substance': [panadol],
  'GET /packs/{id}/history': [9, 8, 7, 3, 2, 1, 0].map(daysAgo => ({
    date: sofiaDate(inSofia(Date.now()).subtract(daysAgo, 'days')),
    lowestMinor: 112 + daysAgo,
    medianMinor: 124 + daysAgo,
  })),
  'GET /packs/{id}/offers': [
    { ...offer, pharmacyId: 'linden', priceMinor: 112, stock: 'in_stock' },
    { ...offer, pharmacyId: 'mint', priceMinor: 135, stock: 'low' },
  ],
};
