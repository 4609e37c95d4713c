import { StyleSheet } from 'react-native';
import { useKeys } from '../hooks/useKeys';
import { useLargeText } from '../hooks/useLargeText';
import { useLeave } from '../hooks/useLeave';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';

const WAYS_OUT = {
  back: { icon: 'chevron-back', label: 'Back' },
  close: { icon: 'close', label: 'Close' },
};

// A header is often fixed, so at full scale it would leave little room for the content.
const MAX_FONT_SCALE = 1.5;

function LeaveButton({ kind, fallback, onLeave }) {
  const goBack = useLeave(fallback);
  const leave = () => (onLeave ?? goBack)();
  useKeys({ Escape: leave });
  return <IconButton once {...WAYS_OUT[kind]} color="text" onPress={leave} style={styles.leave} />;
}

/**
 * A caption over a heading. `leave` adds a back or close button, which Escape presses too; it goes
 * to `fallback` when there is no screen to go back to. `level={2}` heads a section.
 */
export function Header({
  caption,
  title,
  lang,
  level = 1,
  leave,
  fallback,
  onLeave,
  right,
  style,
}) {
  const isLargeText = useLargeText();
  const titleProps =
    level === 1 || caption
      ? { variant: 'title', maxFontSizeMultiplier: MAX_FONT_SCALE }
      : { variant: 'heading' };

  return (
    <Row wrap={isLargeText} style={style}>
      {leave && <LeaveButton kind={leave} fallback={fallback} onLeave={onLeave} />}
      <Stack grow gap={0} style={isLargeText && styles.wideTitle}>
        {caption ? (
          <Text variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {caption}
          </Text>
        ) : null}
        {title ? (
          <Text level={level} lang={lang} {...titleProps}>
            {title}
          </Text>
        ) : null}
      </Stack>
      {right}
    </Row>
  );
}

const styles = StyleSheet.create({
  leave: { marginLeft: -10, marginRight: -4 },
  // Wraps a wide `right` onto its own line.
  wideTitle: { minWidth: '60%' },
});
