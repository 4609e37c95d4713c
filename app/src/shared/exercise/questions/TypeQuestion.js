import { useRef, useState } from 'react';
import { Row } from '../../components/Row';
import { TextField } from '../../components/TextField';
import { PromptBubble } from '../PromptBubble';
import { Tile } from '../tiles/Tile';

const LETTER_KEYS = ['ë', 'ç'];
const LONGEST_ANSWER = 300;

export function TypeQuestion({ item, response, verdict, mood, onChange, onSubmit }) {
  const field = useRef(null);
  const selected = useRef(null);
  const [caret, setCaret] = useState();
  const text = response ?? '';

  function insert(letter) {
    // A browser's field knows its caret; a phone's only reports it as it moves.
    const start = field.current.selectionStart ?? selected.current?.start ?? text.length;
    const end = field.current.selectionEnd ?? selected.current?.end ?? text.length;
    selected.current = { start: start + 1, end: start + 1 };
    onChange(text.slice(0, start) + letter + text.slice(end));
    setCaret(selected.current);
    field.current.focus();
  }

  function type(typed) {
    setCaret(undefined);
    onChange(typed);
  }

  function noteSelection({ nativeEvent }) {
    selected.current = nativeEvent.selection;
    setCaret(undefined);
  }

  return (
    <>
      <PromptBubble mood={mood} text={item.promptText} />
      <TextField
        ref={field}
        label="Your answer"
        lang="sq"
        value={text}
        selection={caret}
        maxLength={LONGEST_ANSWER}
        readOnly={Boolean(verdict)}
        autoFocus
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        enterKeyHint="done"
        onChangeText={type}
        onSelectionChange={noteSelection}
        onSubmitEditing={() => onSubmit()}
      />
      <Row>
        {LETTER_KEYS.map((letter) => (
          <Tile
            key={letter}
            word={letter}
            disabled={Boolean(verdict)}
            onPress={() => insert(letter)}
          />
        ))}
      </Row>
    </>
  );
}
