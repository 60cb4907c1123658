import ProblemState, { STORAGE_PROBLEM } from './ProblemState';
import SkeletonCards from './SkeletonCards';

/** What to show for a collection that is not ready. */
const StoredPending = ({ collection: { status, retry } }) =>
  status === 'failed' ? (
    <ProblemState problem={STORAGE_PROBLEM} onRetry={retry} />
  ) : (
    <SkeletonCards count={2} />
  );

export default StoredPending;
