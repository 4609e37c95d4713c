import { Fragment } from 'react';
import { Text } from '../components/Text';
import { StressedText } from './StressedText';

/** "noun, feminine · definite shtëpia · plural shtëpi" */
export function WordGrammar({ word, forms = word.forms, ...props }) {
  return (
    <Text variant="small" {...props}>
      {[word.partOfSpeech, word.gender].filter(Boolean).join(', ')}
      {forms.map(({ name, stressed }) => (
        <Fragment key={name}>
          {` · ${name}\u00a0`}
          <StressedText stressed={stressed} color="heading" />
        </Fragment>
      ))}
    </Text>
  );
}
