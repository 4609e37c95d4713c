import { StyleSheet, useWindowDimensions } from 'react-native';
import { Grid } from '../components/Grid';
import { Picture } from '../course/Picture';
import { useLargeText } from '../hooks/useLargeText';
import { ChoiceCard } from './ChoiceCard';
import { useCompactLayout } from './useCompactLayout';
import { useNumberKeys } from './useNumberKeys';

// On a compact layout, a longer label sets every option in smaller type.
const MAX_LABEL_LENGTH = { grid: 13, list: 54 };

/** An item's options: a list, or a grid with `optionImages` or a `renderPicture(index, size)`. */
export function Choices({ item, response, verdict, onChange, lang, renderPicture }) {
  const { options, optionImages, answer } = item;
  const isCompact = useCompactLayout();
  const isLargeText = useLargeText();
  const pictureSize = Math.min(
    isLargeText ? 72 : 104,
    Math.round(useWindowDimensions().height / 8.5),
  );
  const renderOptionImage = (index, size) => (
    <Picture imageFile={optionImages[index]} size={size} />
  );
  const renderArt = optionImages ? renderOptionImage : renderPicture;
  const maxLength = MAX_LABEL_LENGTH[renderArt ? 'grid' : 'list'];
  const isDense = isCompact && options.some((option) => option.length > maxLength);
  useNumberKeys(options, onChange, !verdict);

  function outcomeOf(option) {
    if (verdict && answer.includes(option)) return 'right';
    return verdict && option === response ? 'wrong' : undefined;
  }

  return (
    <Grid
      role="radiogroup"
      aria-label="Answers"
      columns={renderArt ? undefined : 1}
      gap={isCompact ? 'sm' : 12}
    >
      {options.map((option, index) => (
        <ChoiceCard
          key={option}
          index={index}
          isCompact={isCompact}
          isDense={isDense}
          label={option}
          lang={lang}
          picture={renderArt?.(index, pictureSize)}
          selected={option === response}
          outcome={outcomeOf(option)}
          disabled={Boolean(verdict)}
          style={isLargeText && styles.horizontal}
          onPress={() => onChange(option)}
        />
      ))}
    </Grid>
  );
}

const styles = StyleSheet.create({
  horizontal: { flexDirection: 'row' },
});
