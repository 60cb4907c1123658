import { useSetting } from '../../hooks/useSetting';

/** The user's consent to sending health data. `give` and `withdraw` resolve to whether it was saved. */
export const useLabConsent = () => {
  const [givenAt, save] = useSetting('labConsentAt', null);
  return {
    givenAt,
    give: () => save(new Date().toISOString()),
    withdraw: () => save(null),
  };
};
