import { isClose } from './compareStrengths.js';

/** A syrup of 30 mg/5 ml is also written `30/5`, `30МГ/5МГ` and `30МГ/МЛ`. */
const withSpoonMended = (figures, { strengthFigures: [dose, ...others] }) => {
  const [first, second, ...rest] = figures;
  if (
    !(dose?.per?.amount > 1) ||
    others.some(other => other.per && other.value !== dose.value) ||
    first?.value !== dose.value
  ) {
    return figures;
  }
  const mended = { ...dose, isMended: true };
  if (first.per?.amount === 1) {
    return [mended, ...figures.slice(1)];
  }
  return !first.per &&
    second?.value === dose.per.amount &&
    second.unit === first.unit
    ? [mended, ...rest]
    : figures;
};

/** A listing's figures, with what they imply for this product. */
export const figuresFor = ({ figures }, profile, content) => {
  if (profile.isOralLiquid) {
    return withSpoonMended(figures, profile);
  }
  if (!profile.isInMicrograms && !profile.isInjected) {
    return figures;
  }
  const registered = profile.strengthFigures;
  const states = unit => figures.some(figure => figure.unit === unit);
  return figures.flatMap(figure => {
    const { value, unit, per } = figure;
    // `ЕУТИРОКС 50` is in micrograms.
    if (
      !unit &&
      profile.isInMicrograms &&
      !states('mg') &&
      registered.some(each => isClose(each.value, value / 1000))
    ) {
      return { value: value / 1000, unit: 'mg', per };
    }
    // `2850 IU/0.3 ml` is a syringe of 0.3 ml, unless the register spells the strength so.
    const isWholeSyringe =
      profile.isInjected &&
      content?.unit === 'ml' &&
      per?.unit === 'ml' &&
      per.amount !== 1 &&
      !states('ml') &&
      !registered.some(each => each.per?.amount === per.amount);
    return isWholeSyringe
      ? [figure, { value: per.amount, unit: 'ml', per: null }]
      : figure;
  });
};
