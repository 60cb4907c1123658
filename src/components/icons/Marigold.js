import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { colors } from '../../styles/colors';

const ANGLES = Array.from({ length: 12 }, (_, petal) => petal * 30);

const Marigold = ({ size = 32 }) => (
  <Svg aria-hidden width={size} height={size} viewBox="-50 -50 100 100">
    {ANGLES.map(angle => (
      <Rect
        key={angle}
        x={-8}
        y={-49}
        width={16}
        height={40}
        rx={8}
        fill={colors.brandLight}
        transform={`rotate(${angle + 15})`}
      />
    ))}
    {ANGLES.map(angle => (
      <Rect
        key={angle}
        x={-7.5}
        y={-42}
        width={15}
        height={36}
        rx={7.5}
        fill={colors.brand}
        transform={`rotate(${angle})`}
      />
    ))}
    <Circle r={20} fill={colors.surface} />
    <Path
      d="M-12 0h24M0-12v24"
      stroke={colors.leaf}
      strokeWidth={8}
      strokeLinecap="round"
    />
  </Svg>
);

export default Marigold;
