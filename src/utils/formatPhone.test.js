import { formatPhone } from './formatPhone';

test.each([
  ['+35929876543', '02 987 6543'],
  ['+359881234567', '088 123 4567'],
  ['+35932123456', '032 123 456'],
  ['+35970010200', '0700 10 200'],
  ['+3727401234', '+3727401234'],
])('%s is written %s', (phone, written) => {
  expect(formatPhone(phone)).toBe(written);
});
