import { StyleSheet } from 'react-native';
import { Card } from '../components/Card';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { radius, TARGET } from '../theme';
import { KeyHint } from './KeyHint';

const OUTCOMES = {
  right: { icon: 'checkmark-circle', color: 'action', tone: 'tint' },
  wrong: { icon: 'close-circle', color: 'danger', tone: 'danger' },
};

/**
 * Option number `index`. An `outcome` of right or wrong shows by icon as well as colour.
 * `isCompact` tightens the card, and `isDense` also sets its label smaller.
 */
export function ChoiceCard({
  index,
  label,
  lang,
  picture,
  outcome,
  isCompact,
  isDense,
  style,
  ...props
}) {
  const look = OUTCOMES[outcome];
  return (
    <Card
      role="radio"
      aria-label={label}
      grow
      padding={isCompact ? 6 : 12}
      tone={look?.tone}
      style={[styles.card, isCompact && styles.compact, style]}
      {...props}
    >
      {picture}
      <Text
        variant={isDense ? 'label' : 'subheading'}
        color="heading"
        align="center"
        lang={lang}
        style={styles.label}
      >
        {label}
      </Text>
      <KeyHint index={index} style={styles.keyHint} />
      {look && <Icon name={look.icon} color={look.color} size={20} style={styles.sign} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 58,
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
  },
  compact: { minHeight: TARGET + 4 },
  keyHint: { top: 4, left: 10 },
  label: { maxWidth: '100%', flexShrink: 1 },
  sign: { position: 'absolute', top: 4, right: 4 },
});
