import { Header } from '../../../shared/components/Header';
import { Screen } from '../../../shared/components/Screen';
import { AlbanianButton } from '../../../shared/exercise/AlbanianButton';
import { useKeys } from '../../../shared/hooks/useKeys';
import { MODES } from '../modes';

/** The screen that explains `mode` before its first round. Other props go to `Screen`. */
export function ModeIntro({ mode, onStart, ...props }) {
  useKeys({ Enter: onStart });
  return (
    <Screen
      header={
        <Header leave="back" fallback="/practice" caption="Practice" title={MODES[mode].title} />
      }
      footer={<AlbanianButton says="Start" onPress={onStart} />}
      {...props}
    />
  );
}
