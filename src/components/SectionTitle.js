import { colors } from '../styles/colors';
import Typography from './Typography';

const SectionTitle = props => (
  <Typography
    kind="label"
    role="heading"
    aria-level={2}
    color={colors.secondary}
    {...props}
  />
);

export default SectionTitle;
