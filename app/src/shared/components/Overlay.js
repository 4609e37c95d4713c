import { Modal } from 'react-native';
import { KeyScope } from '../hooks/useKeys';

/** A dialog over the whole app. It holds the focus and the keys; Escape and Back call `onClose`. */
export function Overlay({ label, onClose, keys, children }) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <KeyScope keys={keys}>{children}</KeyScope>
    </Modal>
  );
}
