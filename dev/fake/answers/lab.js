import { flagOf } from '@neven/domain/lab/flag';
import { describeMarker } from '@neven/domain/lab/lookup';

const markerOf = ([
  code,
  value,
  refLow,
  refHigh,
  digits,
  needsCheck = false,
]) => {
  const { name, unit, explanation } = describeMarker(code, 'bg');
  const result = { value, comparator: null, refLow, refHigh };
  return {
    code,
    name,
    ...result,
    valueText: null,
    unit,
    refText: null,
    decimals: { value: digits, refLow: digits, refHigh: digits },
    flag: flagOf(result),
    explanation,
    needsCheck,
    page: 1,
  };
};

export default {
  'POST /lab/analyse': {
    testDate: '2026-05-31',
    markers: [
      ['haemoglobin', 119, 120, 160, 0],
      ['wbc', 6.4, 3.5, 10.5, 1],
      ['glucose', 6.4, 3.3, 6.1, 1, true],
      ['cholesterol', 4.8, null, 5.2, 1],
    ].map(markerOf),
  },
};
