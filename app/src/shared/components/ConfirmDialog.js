import { createContext, useCallback, useContext, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { makeStyles, radius, space } from '../theme';
import { Button } from './Button';
import { Overlay } from './Overlay';
import { Scrim } from './Scrim';
import { Text } from './Text';

const ConfirmContext = createContext(null);

/**
 * Returns `confirm({ title, message, confirmTitle, cancelTitle, danger })`, which asks a question
 * and resolves to whether the learner agreed.
 */
export const useConfirm = () => useContext(ConfirmContext);

function ConfirmDialog({
  title,
  message,
  confirmTitle = 'OK',
  cancelTitle = 'Cancel',
  danger,
  onAnswer,
}) {
  const styles = useStyles();
  const cancel = () => onAnswer(false);

  return (
    <Overlay label={title} onClose={cancel}>
      <Scrim />
      <View style={styles.middle}>
        <ScrollView
          style={styles.dialog}
          contentContainerStyle={styles.content}
          onAccessibilityEscape={cancel}
        >
          <Text variant="heading" level={2}>
            {title}
          </Text>
          {message ? <Text>{message}</Text> : null}
          <View style={styles.answers}>
            <Button variant="outline" title={cancelTitle} onPress={cancel} />
            <Button
              variant={danger ? 'danger' : 'main'}
              title={confirmTitle}
              onPress={() => onAnswer(true)}
            />
          </View>
        </ScrollView>
      </View>
    </Overlay>
  );
}

export function ConfirmProvider({ children }) {
  const [asked, setAsked] = useState([]);
  const confirm = useCallback(
    (question) => new Promise((resolve) => setAsked((queue) => [...queue, { question, resolve }])),
    [],
  );
  const [first] = asked;

  function answer(agreed) {
    setAsked((queue) => queue.filter((entry) => entry !== first));
    first.resolve(agreed);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {first && <ConfirmDialog {...first.question} onAnswer={answer} />}
    </ConfirmContext>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  middle: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: space.lg },
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 400,
    maxHeight: '85%',
    borderRadius: radius.lg,
    backgroundColor: colors.card,
  },
  content: { gap: space.sm, padding: space.lg },
  // Cancel comes first, so that it takes the focus, and is drawn last.
  answers: { flexDirection: 'column-reverse', gap: space.sm, marginTop: space.md },
}));
