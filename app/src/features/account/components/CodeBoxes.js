import { SIGN_IN_CODE_LENGTH } from '@fole/core';
import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { Row } from '../../../shared/components/Row';
import { Text } from '../../../shared/components/Text';
import { makeStyles, radius } from '../../../shared/theme';

const WHOLE_CODE = new RegExp(`\\d{${SIGN_IN_CODE_LENGTH}}(?!\\d)`);

/** A seventh keystroke is ignored. A pasted code wins over whatever stands around it. */
function digitsIn(text, before) {
  if (before.length === SIGN_IN_CODE_LENGTH && text.length === before.length + 1) return before;
  const joined = text.replace(/[\s-]/g, '');
  return joined.match(WHOLE_CODE)?.[0] ?? joined.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
}

/** Six boxes under one unseen input, so that typing, pasting and autofill all work as usual. */
export function CodeBoxes({ value, invalid, onChange, ...props }) {
  const styles = useStyles();
  const [focused, setFocused] = useState(false);

  return (
    <View style={styles.frame}>
      <Row aria-hidden>
        {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              index < value.length && styles.filled,
              invalid && styles.invalid,
              focused && index === value.length && styles.next,
            ]}
          >
            <Text variant="title" maxFontSizeMultiplier={1.4}>
              {value[index]}
            </Text>
          </View>
        ))}
      </Row>
      <TextInput
        autoFocus
        aria-label="6-digit code"
        aria-invalid={invalid}
        autoComplete="one-time-code"
        inputMode="numeric"
        blurOnSubmit={false}
        value={value}
        onChangeText={(text) => onChange(digitsIn(text, value))}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[StyleSheet.absoluteFill, styles.input]}
        {...props}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  frame: { width: '100%', maxWidth: 380, alignSelf: 'center' },
  box: {
    flex: 1,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.sm,
    backgroundColor: colors.card,
  },
  filled: { borderColor: colors.action, backgroundColor: colors.tint },
  invalid: { borderColor: colors.danger },
  next: { borderWidth: 2, borderColor: colors.action },
  // iOS sends no touches to a view that is wholly transparent. The opacity also hides the caret:
  // `caretHidden` would disable Android's Paste menu.
  input: { opacity: 0.02, color: 'transparent', fontSize: 16 },
}));
