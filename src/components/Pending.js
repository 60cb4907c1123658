import ProblemState from './ProblemState';
import SkeletonCards from './SkeletonCards';

/** What to show while some of `answers` have no value: the first problem, or else skeletons. */
const Pending = ({ answers, count }) => {
  const failed = answers.filter(answer => answer.problem);
  return failed.length > 0 ? (
    <ProblemState
      problem={failed[0].problem}
      onRetry={() => failed.forEach(answer => answer.retry())}
    />
  ) : (
    <SkeletonCards count={count} />
  );
};

export default Pending;
