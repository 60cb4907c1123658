import { colors } from './colors';

export const space = { xs: 4, s: 8, m: 12, l: 16, xl: 24 };
export const radius = { badge: 6, card: 12, sheet: 20, round: 999 };
export const TOUCH_SIZE = 44;

export const layout = {
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  wrap: {
    flexDirection: 'row',
    alignItems: 'center',
    flexWrap: 'wrap',
    gap: space.s,
  },
  /** One of two buttons in a `wrap`. They share a line while their titles fit. */
  paired: { flexGrow: 1, minWidth: '40%', paddingHorizontal: space.xs },
  stack: { gap: space.m },
  /** A scrolling page of cards. */
  page: { padding: space.l, gap: space.m },
  /** The same for a FlashList, which takes no gap. */
  list: { padding: space.l },
  floating: { boxShadow: `0 2px 8px ${colors.shadow}` },
};
