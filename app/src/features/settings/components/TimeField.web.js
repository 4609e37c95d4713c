import { useState } from 'react';
import { fonts, radius, space, TARGET, useTheme } from '../../../shared/theme';

/** The browser's own time field. `value` is 'HH:mm', and a half-typed time changes nothing. */
export function TimeField({ label, value, onChange }) {
  const { colors } = useTheme();
  const [unfinished, setUnfinished] = useState(false);

  function type({ target }) {
    setUnfinished(!target.value);
    if (target.value) onChange(target.value);
  }

  return (
    <input
      type="time"
      aria-label={label}
      value={unfinished ? '' : value}
      onChange={type}
      onBlur={() => setUnfinished(false)}
      style={{
        boxSizing: 'border-box',
        flexShrink: 0,
        minHeight: TARGET,
        paddingInline: space.sm,
        border: `1px solid ${colors.outline}`,
        borderRadius: radius.sm,
        background: colors.card,
        color: colors.text,
        fontFamily: fonts.semibold,
        fontSize: 16,
      }}
    />
  );
}
