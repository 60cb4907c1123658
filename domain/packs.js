/** The price of one tablet, millilitre or gram, in fractions of a cent. Null for a single piece. */
export const unitPrice = (priceMinor, { size, unit, content }) => {
  const amount = size * (content?.amount ?? 1);
  return amount === 1
    ? null
    : { minor: priceMinor / amount, unit: content?.unit ?? unit };
};
