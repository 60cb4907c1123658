import { FlashList } from '@shopify/flash-list';
import { layout } from '../styles/layout';
import { CardGap } from './Card';

// FlashList would follow the first visible card down the list when it is sorted anew.
const STAY_IN_PLACE = { disabled: true };

/** A long list of cards, spaced like a page. */
const CardList = props => (
  <FlashList
    contentContainerStyle={layout.list}
    ItemSeparatorComponent={CardGap}
    keyboardShouldPersistTaps="handled"
    maintainVisibleContentPosition={STAY_IN_PLACE}
    {...props}
  />
);

export default CardList;
