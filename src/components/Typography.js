import { Text } from 'react-native';
import { colors } from '../styles/colors';
import { typeStyles } from '../styles/type';

const QUIET_KINDS = ['detail', 'caption'];

/** All text. `kind` is a key of `typeStyles`. */
const Typography = ({ kind = 'body', color, align, style, ...textProps }) => (
  <Text
    style={[
      typeStyles[kind],
      {
        color:
          color ??
          (QUIET_KINDS.includes(kind) ? colors.secondary : colors.text),
        textAlign: align,
      },
      style,
    ]}
    {...textProps}
  />
);

export default Typography;
