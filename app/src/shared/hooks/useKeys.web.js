import { useNavigation } from 'expo-router';
import { createContext, useContext, useEffect, useEffectEvent, useId } from 'react';

const ScopeContext = createContext(undefined);
const openScopes = [];

// A control keeps the focus after a click too, but only one reached by Tab is meant by Enter.
let tabbed = false;
window.addEventListener('pointerdown', () => (tabbed = false), true);
window.addEventListener('keydown', ({ key }) => (tabbed ||= key === 'Tab'), true);

function belongsToControl({ key, target }) {
  if (key === 'Escape') return false;
  if (target.matches('input, textarea')) return key !== 'Enter';
  const presses = key === 'Enter' || key === ' ';
  return presses && tabbed && target.matches('a, [tabindex="0"]:not([aria-checked="true"])');
}

function runShortcut(event, handler) {
  if (event.ctrlKey || event.metaKey || event.altKey || event.isComposing) return;
  // Dialogs close as Escape is released, so one opened as it went down would close at once.
  if (event.type !== (event.key === 'Escape' ? 'keyup' : 'keydown')) return;
  if (belongsToControl(event)) return;
  event.preventDefault();
  event.stopImmediatePropagation();
  if (event.key !== 'Escape') tabbed = false;
  if (!event.repeat) handler();
}

/**
 * Binds keys, named as in `KeyboardEvent.key`, while this screen is focused or this dialog is on
 * top. Typing in a field is left alone, but for Enter and Escape.
 */
export function useKeys(handlers, enabled = true) {
  const scope = useContext(ScopeContext);
  const navigation = useNavigation();

  const onKey = useEffectEvent((event) => {
    const handler = handlers?.[event.key];
    const onTop = scope === openScopes.at(-1) && (scope || navigation.isFocused());
    if (enabled && handler && onTop) runShortcut(event, handler);
  });

  useEffect(() => {
    const stop = new AbortController();
    const options = { capture: true, signal: stop.signal };
    window.addEventListener('keydown', (event) => onKey(event), options);
    window.addEventListener('keyup', (event) => onKey(event), options);
    return () => stop.abort();
  }, []);
}

function ScopeKeys({ keys }) {
  useKeys(keys);
  return null;
}

/** Takes the keys from everything beneath a dialog for as long as it is mounted. */
export function KeyScope({ keys, children }) {
  const scope = useId();
  useEffect(() => {
    openScopes.push(scope);
    return () => void openScopes.splice(openScopes.indexOf(scope), 1);
  }, [scope]);

  return (
    <ScopeContext value={scope}>
      <ScopeKeys keys={keys} />
      {children}
    </ScopeContext>
  );
}
