import Badge from '../../../components/Badge';
import { useNow } from '../../../hooks/useNow';
import { useListText } from '../useListText';

const TONES = { unconfirmed: 'neutral', low: 'caution', stale: 'caution' };

/** Badges, for a row that wraps, on the doubtful stock and old prices among `lines`. */
const Doubts = ({ lines }) =>
  useListText()
    .doubts(lines, useNow())
    .map(({ kind, title }) => (
      <Badge key={kind} tone={TONES[kind]} title={title} />
    ));

export default Doubts;
