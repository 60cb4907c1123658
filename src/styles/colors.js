export const colors = {
  brand: '#F7941E',
  brandLight: '#FFB366',
  brandWash: '#FFF5ED',
  // The brand's orange is too faint for text on white.
  brandText: '#A65600',
  background: '#F6F6F6',
  surface: '#FFFFFF',
  divider: '#F0F0F0',
  border: '#E0E0E0',
  text: '#2B2B2B',
  secondary: '#636E72',
  leaf: '#169560',
  good: '#0F7A4D',
  goodWash: '#E8F4EF',
  cautionWash: '#FEF7ED',
  bad: '#C22829',
  badWash: '#FFEBEE',
  position: '#2F80ED',
  positionHalo: 'rgba(47, 128, 237, 0.18)',
  veil: 'rgba(255, 255, 255, 0.8)',
  scrim: 'rgba(0, 0, 0, 0.5)',
  shadow: 'rgba(0, 0, 0, 0.18)',
  clear: 'transparent',
};

/** Pairs for badges and banners. Each passes 4.5:1. */
export const tones = {
  good: { color: colors.good, backgroundColor: colors.goodWash },
  caution: { color: colors.brandText, backgroundColor: colors.cautionWash },
  bad: { color: colors.bad, backgroundColor: colors.badWash },
  neutral: { color: colors.secondary, backgroundColor: colors.divider },
};
