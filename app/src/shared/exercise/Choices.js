import { useWindowDimensions } from 'react-native';
import { Grid } from '../components/Grid';
import { Picture } from '../course/Picture';
import { ChoiceCard } from './ChoiceCard';
import { useNumberKeys } from './useNumberKeys';

/** An item's options, as a list or, with pictures, a grid. */
export function Choices({ item, response, verdict, onChange, lang }) {
  const { options, optionImages, answer } = item;
  const pictureSize = Math.min(104, Math.round(useWindowDimensions().height / 8.5));
  useNumberKeys(options, onChange, !verdict);

  function outcomeOf(option) {
    if (verdict && answer.includes(option)) return 'right';
    return verdict && option === response ? 'wrong' : undefined;
  }

  return (
    <Grid role="radiogroup" aria-label="Answers" columns={optionImages ? 2 : 1}>
      {options.map((option, at) => (
        <ChoiceCard
          key={option}
          label={option}
          lang={lang}
          picture={optionImages && <Picture imageFile={optionImages[at]} size={pictureSize} />}
          selected={option === response}
          outcome={outcomeOf(option)}
          disabled={Boolean(verdict)}
          onPress={() => onChange(option)}
        />
      ))}
    </Grid>
  );
}
