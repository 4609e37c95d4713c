import { useWindowDimensions } from 'react-native';
import { Grid } from '../components/Grid';
import { Picture } from '../course/Picture';
import { ChoiceCard } from './ChoiceCard';
import { useNumberKeys } from './useNumberKeys';

/** An item's options: a list, or a grid with `optionImages` or a `renderPicture(index, size)`. */
export function Choices({ item, response, verdict, onChange, lang, renderPicture }) {
  const { options, optionImages, answer } = item;
  const pictureSize = Math.min(104, Math.round(useWindowDimensions().height / 8.5));
  const renderOptionImage = (index, size) => (
    <Picture imageFile={optionImages[index]} size={size} />
  );
  const renderArt = optionImages ? renderOptionImage : renderPicture;
  useNumberKeys(options, onChange, !verdict);

  function outcomeOf(option) {
    if (verdict && answer.includes(option)) return 'right';
    return verdict && option === response ? 'wrong' : undefined;
  }

  return (
    <Grid role="radiogroup" aria-label="Answers" columns={renderArt ? 2 : 1}>
      {options.map((option, index) => (
        <ChoiceCard
          key={option}
          label={option}
          lang={lang}
          picture={renderArt?.(index, pictureSize)}
          selected={option === response}
          outcome={outcomeOf(option)}
          disabled={Boolean(verdict)}
          onPress={() => onChange(option)}
        />
      ))}
    </Grid>
  );
}
