import { useDispatch, useSelector } from 'react-redux';
import { changeSettings, selectSettings } from '../../../shared/store';

/** One of this device's settings, as the `value` and `onChange` of a control. */
export function useSetting(name) {
  const dispatch = useDispatch();
  const value = useSelector((state) => selectSettings(state)[name]);
  return { value, onChange: (chosen) => dispatch(changeSettings({ [name]: chosen })) };
}
