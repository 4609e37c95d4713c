import { useId, useState } from 'react';
import { TextInput } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useFocusStyle } from '../hooks/useFocusStyle';
import { fonts, makeStyles, radius, space, useTheme } from '../theme';
import { Stack } from './Stack';
import { Text } from './Text';

/** A labelled input with its hint or error beneath. Other props go to the `TextInput`. */
export function TextField({ label, hint, error, style, inputStyle, onFocus, onBlur, ...props }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [focused, setFocused] = useState(false);
  const focusStyle = useFocusStyle();
  const noteId = useId();
  const note = error || hint;
  useAnnouncement(error);

  return (
    <Stack gap={6} style={style}>
      {label ? <Text variant="label">{label}</Text> : null}
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        aria-describedby={note ? noteId : undefined}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.quiet}
        selectionColor={colors.progress}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[
          focusStyle,
          styles.input,
          focused && styles.focused,
          error && styles.invalid,
          inputStyle,
        ]}
        {...props}
      />
      {note ? (
        <Text
          id={noteId}
          role={error ? 'alert' : undefined}
          variant="small"
          color={error ? 'danger' : 'quiet'}
        >
          {note}
        </Text>
      ) : null}
    </Stack>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  input: {
    minHeight: 56,
    paddingHorizontal: space.md,
    paddingVertical: 12,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.md,
    backgroundColor: colors.card,
    color: colors.text,
    fontFamily: fonts.medium,
    fontSize: 17,
  },
  focused: {
    borderColor: colors.action,
    outlineColor: colors.action,
    outlineStyle: 'solid',
    outlineWidth: 1,
    outlineOffset: 0,
  },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
}));
