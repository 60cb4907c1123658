export const DEMO_OPERATOR = {
  OPERATOR_NAME: '„Примерен оператор“ ЕООД',
  OPERATOR_EIK: '999900000',
  OPERATOR_ADDRESS: 'ул. „Примерна“ 1, 1000 София',
  OPERATOR_EMAIL: 'privacy@neven.example',
};
