// Sofia, then service numbers, then mobiles and the other towns.
const GROUPINGS = [
  /^\+359(2)(\d{3})(\d{3,4})$/,
  /^\+359([78]00)(\d{2})(\d{3})$/,
  /^\+359(\d{2})(\d{3})(\d{3,4})$/,
];

/** A number as Bulgarians write it: +35929876543 is 02 987 6543. */
export const formatPhone = phone => {
  const grouping = GROUPINGS.find(pattern => pattern.test(phone));
  return grouping ? phone.replace(grouping, '0$1 $2 $3') : phone;
};
