import { substanceKeyOf } from '../medicines/alternatives.js';

const substanceKeys = new WeakMap();

const substanceKeyFor = product => {
  if (!substanceKeys.has(product)) {
    substanceKeys.set(product, substanceKeyOf(product));
  }
  return substanceKeys.get(product);
};

const availabilityOf = (id, availability) => {
  const { lowestPriceMinor = null, pharmacyCount = 0 } =
    availability.get(id) ?? {};
  return { lowestPriceMinor, pharmacyCount };
};

export const productRecord = (product, availability) => {
  const { lowestPriceMinor, pharmacyCount } = availabilityOf(
    product.id,
    availability,
  );
  const cheapest =
    lowestPriceMinor !== null &&
    product.packs.findLast(
      pack => availability.get(pack.id)?.lowestPriceMinor === lowestPriceMinor,
    );
  return {
    id: product.id,
    name: product.name,
    nameBg: product.nameBg,
    substance: product.substance,
    substanceBg: product.substanceBg,
    substanceKey: substanceKeyFor(product),
    atcCode: product.atcCode,
    form: product.form,
    formBg: product.formBg,
    strength: product.strength,
    holder: product.holder,
    rxRequired: product.rxRequired,
    registered: product.registered,
    inCatalogue: availability.has(product.id),
    lowestPriceMinor,
    pharmacyCount,
    cheapestPack: cheapest
      ? {
          id: cheapest.id,
          size: cheapest.size,
          unit: cheapest.unit,
          content: cheapest.content,
        }
      : null,
  };
};

/** A pack that has left the registers is listed only while it is still offered. */
export const packRecords = (product, availability) =>
  product.packs
    .filter(
      pack =>
        pack.registered || !product.registered || availability.has(pack.id),
    )
    .map(pack => ({
      id: pack.id,
      formerIds: pack.formerIds,
      productId: product.id,
      size: pack.size,
      unit: pack.unit,
      content: pack.content,
      rxRequired: pack.rxRequired,
      nationalNumbers: pack.nationalNumbers,
      ceilingMinor: pack.ceilingMinor,
      ceilingDate: pack.ceilingDate,
      reimbursement: pack.reimbursement,
      ...availabilityOf(pack.id, availability),
    }));
