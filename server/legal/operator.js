import { z } from 'zod';
import { readSettings } from '../settings.js';

export const OPERATOR_SETTINGS = {
  OPERATOR_NAME: z.string().optional(),
  OPERATOR_EIK: z.string().optional(),
  OPERATOR_ADDRESS: z.string().optional(),
  OPERATOR_EMAIL: z.email().optional(),
};

/** Who answers for the service, or null unless every detail is set. */
export const readOperator = env => {
  const settings = readSettings(env, OPERATOR_SETTINGS);
  const operator = {
    name: settings.OPERATOR_NAME,
    eik: settings.OPERATOR_EIK,
    address: settings.OPERATOR_ADDRESS,
    email: settings.OPERATOR_EMAIL,
  };
  return Object.values(operator).every(Boolean) ? operator : null;
};
