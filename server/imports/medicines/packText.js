import { MEASURED_UNITS } from '@neven/domain/records/catalogue';

/** Reads `30`, `3 x 10` or `90 (3 x 30)`. A volume in the count's place means one container. */
export const readCount = text => {
  if (/^[\d.,\s]+(ml|g|l)\b/i.test(text)) {
    return 1;
  }
  const [, first, second = 1] =
    /^[\sxх]*(\d+)(?:\s*[xх]\s*(\d+)(?![\d.,]*\s*(?:ml|g|dose)))?/i.exec(
      text,
    ) ?? [];
  return first * second || null;
};

/** What one container holds. A spray's doses tell its packs apart better than its weight. */
export const readContent = figures => {
  const sizes = figures.filter(
    ({ value, unit, per }) =>
      value > 0 && !per && MEASURED_UNITS.includes(unit),
  );
  const size = sizes.find(({ unit }) => unit === 'dose') ?? sizes[0];
  return size ? { amount: size.value, unit: size.unit } : null;
};
