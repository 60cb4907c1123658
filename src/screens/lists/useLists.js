import { useSelector } from 'react-redux';
import { useCollection } from '../../hooks/useCollection';
import {
  selectCurrentList,
  selectLists,
} from '../../redux/slices/shoppingListsSlice';
import { shoppingLists } from '../../storage/collections/lists';

/** The lists by name, as `useCollection` gives them, and the `current` one. */
export const useLists = () => ({
  ...useCollection(shoppingLists),
  records: useSelector(selectLists),
  current: useSelector(selectCurrentList),
});
