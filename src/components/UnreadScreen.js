import ScreenFrame from './ScreenFrame';
import StoredPending from './StoredPending';

/** Stands in for a screen whose `useCollection` is not ready. */
const UnreadScreen = ({ title, collection }) => (
  <ScreenFrame scrolls title={title}>
    <StoredPending collection={collection} />
  </ScreenFrame>
);

export default UnreadScreen;
