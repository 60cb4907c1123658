import ScreenFrame from '../../../components/ScreenFrame';
import StoredPending from '../../../components/StoredPending';

/** Stands in for a screen whose `useCollection` is not ready. */
const UnreadScreen = ({ title, collection }) => (
  <ScreenFrame scrolls title={title}>
    <StoredPending collection={collection} />
  </ScreenFrame>
);

export default UnreadScreen;
