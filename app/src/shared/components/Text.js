import { createContext, useContext } from 'react';
import { Text as NativeText } from 'react-native';
import { makeStyles, textVariants, useTheme } from '../theme';

const InsideText = createContext(false);

/**
 * Text in one of the theme's variants. `color` names a token, `level` makes it a heading, and
 * `lang="sq"` has it read as Albanian. Inside another Text it inherits that one's look.
 */
export function Text({ variant, color, align, level, lang, style, ...props }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const nested = useContext(InsideText);

  const text = (
    <NativeText
      role={level ? 'heading' : undefined}
      aria-level={level}
      lang={lang}
      accessibilityLanguage={lang}
      maxFontSizeMultiplier={2}
      style={[
        variant ? styles[variant] : !nested && styles.body,
        color && { color: colors[color] },
        align && { textAlign: align },
        style,
      ]}
      {...props}
    />
  );
  return nested ? text : <InsideText value={true}>{text}</InsideText>;
}

const useStyles = makeStyles(({ colors }) =>
  Object.fromEntries(
    Object.entries(textVariants).map(([name, look]) => [
      name,
      { ...look, color: colors[look.color] },
    ]),
  ),
);
