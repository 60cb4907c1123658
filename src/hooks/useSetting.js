import { useDispatch, useSelector } from 'react-redux';
import { reportingFailure } from '../components/ToastHost';
import { saveSetting, selectSetting } from '../redux/slices/settingsSlice';

/** `[value, save]`. `save` resolves to whether it worked, and tells the user if not. */
export const useSetting = (name, fallback) => {
  const dispatch = useDispatch();
  const value = useSelector(state => selectSetting(state, name));
  return [
    value ?? fallback,
    next => reportingFailure(dispatch(saveSetting(name, next))),
  ];
};
