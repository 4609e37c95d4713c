import { parseNumber } from '@fole/core/src/practice/numbers.js';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../../../shared/components/Text';
import { TextField } from '../../../shared/components/TextField';
import { Choices } from '../../../shared/exercise/Choices';
import { PromptBubble } from '../../../shared/exercise/PromptBubble';
import { ListenQuestion } from '../../../shared/exercise/questions/ListenQuestion';
import { fonts } from '../../../shared/theme';

const MAX_ANSWER_LENGTH = 20;

/** Calls `onChange` with the parsed digits, or with '' while the text is not an integer. */
function DigitsField({ item, verdict, onChange, onSubmit }) {
  const [text, setText] = useState('');
  const isInvalid = text.trim() !== '' && parseNumber(text) === null;

  function changeText(newText) {
    setText(newText);
    onChange(String(parseNumber(newText) ?? ''));
  }

  return (
    <TextField
      label={item.isPrice ? 'Your answer, in lekë' : 'Your answer, in digits'}
      hint={isInvalid ? 'Write a whole number in digits, such as 1200 or 1,200.' : undefined}
      value={text}
      maxLength={MAX_ANSWER_LENGTH}
      readOnly={Boolean(verdict)}
      autoFocus
      autoComplete="off"
      inputMode="numeric"
      enterKeyHint="done"
      inputStyle={styles.digits}
      onChangeText={changeText}
      onSubmitEditing={() => onSubmit()}
    />
  );
}

const TypeNumberQuestion = (props) => <ListenQuestion {...props} AnswerInput={DigitsField} />;

function PickNumberQuestion(props) {
  return (
    <>
      <PromptBubble mood={props.mood}>
        <Text variant="title" align="center">
          {props.item.promptText}
        </Text>
      </PromptBubble>
      <Choices {...props} lang="sq" />
    </>
  );
}

export const NUMBER_QUESTIONS = {
  typeNumber: {
    Question: TypeNumberQuestion,
    title: ({ isPrice }) => (isPrice ? 'How much is it?' : 'Which number is it?'),
  },
  pickNumber: { Question: PickNumberQuestion, title: () => 'How do you say it?' },
};

const styles = StyleSheet.create({
  digits: { fontFamily: fonts.bold, fontSize: 26, textAlign: 'center' },
});
