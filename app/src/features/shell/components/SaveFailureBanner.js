import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import { Notice } from '../../../shared/components/Notice';
import { retrySave, selectSaveFailed } from '../../../shared/store';
import { space } from '../../../shared/theme';

/** Stays beneath every screen for as long as the device refuses to save. */
export function SaveFailureBanner() {
  const dispatch = useDispatch();
  const { bottom } = useSafeAreaInsets();
  if (!useSelector(selectSaveFailed)) return null;

  return (
    <Notice
      tone="danger"
      action={{ title: 'Save again', onPress: () => dispatch(retrySave()) }}
      style={{ borderRadius: 0, paddingBottom: bottom + space.md }}
    >
      Your latest progress is not saved. Free some space on this device before you close Fole.
    </Notice>
  );
}
