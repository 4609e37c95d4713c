import { StyleSheet } from 'react-native';
import { Card } from '../components/Card';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { radius } from '../theme';

const OUTCOMES = {
  right: { icon: 'checkmark-circle', color: 'action', tone: 'tint' },
  wrong: { icon: 'close-circle', color: 'danger', tone: 'danger' },
};

/** Something to pick. An `outcome` of right or wrong shows by icon as well as colour. */
export function ChoiceCard({ label, lang, picture, outcome, style, ...props }) {
  const look = OUTCOMES[outcome];
  return (
    <Card
      role="radio"
      aria-label={label}
      grow
      padding={12}
      tone={look?.tone}
      style={[styles.card, style]}
      {...props}
    >
      {picture}
      <Text variant="subheading" align="center" lang={lang} style={styles.label}>
        {label}
      </Text>
      {look && <Icon name={look.icon} color={look.color} size={20} style={styles.sign} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 58, alignItems: 'center', justifyContent: 'center', borderRadius: radius.md },
  label: { maxWidth: '100%' },
  sign: { position: 'absolute', top: 4, right: 4 },
});
