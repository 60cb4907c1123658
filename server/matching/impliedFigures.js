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

/** `ЕНАП HL 20 ТБЛ. 20/12.5МГ` says its first strength twice. */
const withoutEcho = figures =>
  figures.length > 2 &&
  !figures[0].unit &&
  figures[1].unit &&
  figures[0].value === figures[1].value
    ? figures.slice(1)
    : figures;

/** The `500МГ` of tablets of 500 000 IU, or the `12МГ` of a cold remedy's 12.2 mg. */
const withSlipMended = (figure, { strengthFigures, product }) => {
  const isMeant = ({ value, unit }) =>
    unit === 'iu'
      ? value === figure.value * 1000
      : !product.rxRequired && value > 5 && Math.round(value) === figure.value;
  const meant =
    figure.unit === 'mg' &&
    !figure.per &&
    !strengthFigures.some(({ value }) => value === figure.value) &&
    strengthFigures.find(each => !each.per && isMeant(each));
  return meant ? { ...meant, isMended: true } : figure;
};

/** A listing's figures, with what they imply for this product. */
export const figuresFor = (listing, profile, content) => {
  const figures = withoutEcho(listing.figures).map(figure =>
    withSlipMended(figure, profile),
  );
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
