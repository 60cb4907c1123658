import { entitlementSchema } from '@neven/domain/records/entitlement';

export const verifyReceipt = async (http, store, receipt) => {
  const { data } = await http.post('/entitlement/verify', { store, receipt });
  return { ...entitlementSchema.parse(data), receipt };
};
