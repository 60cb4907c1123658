import { colors } from '../../styles/colors';
import { fonts } from '../../styles/type';

// The field around an input shows its focus, so the input draws no outline of its own.
export const inputStyle = {
  flex: 1,
  minWidth: 0,
  padding: 0,
  fontFamily: fonts.regular,
  fontSize: 16,
  color: colors.text,
  outlineStyle: 'solid',
  outlineWidth: 0,
};
