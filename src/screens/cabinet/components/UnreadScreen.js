import ProblemState, {
  STORAGE_PROBLEM,
} from '../../../components/ProblemState';
import ScreenFrame from '../../../components/ScreenFrame';
import SkeletonCards from '../../../components/SkeletonCards';

/** Stands in for a screen whose `useCollection` is not ready. */
const UnreadScreen = ({ title, collection }) => (
  <ScreenFrame scrolls title={title}>
    {collection.status === 'failed' ? (
      <ProblemState problem={STORAGE_PROBLEM} onRetry={collection.retry} />
    ) : (
      <SkeletonCards />
    )}
  </ScreenFrame>
);

export default UnreadScreen;
