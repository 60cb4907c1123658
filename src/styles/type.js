export const fonts = {
  regular: 'Lato-Regular',
  bold: 'Lato-Bold',
  black: 'Lato-Black',
};

const face = (fontFamily, fontSize) => ({
  fontFamily,
  fontSize,
  lineHeight: Math.round(fontSize * 1.38),
});

export const typeStyles = {
  title: face(fonts.bold, 20),
  heading: face(fonts.bold, 18),
  strong: face(fonts.bold, 16),
  body: face(fonts.regular, 16),
  label: face(fonts.bold, 14),
  detail: face(fonts.regular, 14),
  badge: face(fonts.bold, 12),
  caption: face(fonts.regular, 12),
  price: face(fonts.black, 18),
  figure: face(fonts.black, 32),
};
