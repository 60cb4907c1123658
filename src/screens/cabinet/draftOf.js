import truncate from 'lodash/truncate';

/** The fields of a cabinet item that the catalogue knows. */
export const draftOf = (product, pack, format) => {
  const name = format.productName(product);
  return {
    productId: product.id,
    substanceKey: product.substanceKey,
    label: truncate(
      /\d/.test(name) ? name : `${name} ${product.strength}`.trim(),
      { length: 80, omission: '…' },
    ),
    ...(pack && { quantity: pack.size, unit: pack.unit }),
  };
};
