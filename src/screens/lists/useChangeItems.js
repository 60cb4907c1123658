import { useDispatch } from 'react-redux';
import { reportingFailure } from '../../components/ToastHost';
import { changeItems } from '../../redux/slices/shoppingListsSlice';

/** Gives a function that saves a change to a list's items. It resolves to whether that worked, and tells the user if not. */
export const useChangeItems = listId => {
  const dispatch = useDispatch();
  return change => reportingFailure(dispatch(changeItems(listId, change)));
};
