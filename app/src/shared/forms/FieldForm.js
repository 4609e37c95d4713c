import { StyleSheet } from 'react-native';
import { createLazyComponent } from '../components/createLazyComponent';
import { StatusView } from '../components/StatusView';

// The one import() that keeps zod and react-hook-form out of the first load.
const CheckedForm = createLazyComponent(async () => (await import('./CheckedForm')).CheckedForm);

/**
 * A form of one text field and its button. `rule` (email, displayName or inviteCode) cleans and
 * checks the text as the server will. When `onSubmit` rejects, its message shows by the field and
 * the text stays. Other props go to the field.
 */
export function FieldForm(props) {
  return <CheckedForm fallback={<StatusView kind="loading" style={styles.waiting} />} {...props} />;
}

const styles = StyleSheet.create({
  waiting: { flexGrow: 0, minHeight: 150 },
});
