import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { ProgressBar } from '../../../shared/components/ProgressBar';
import { Row } from '../../../shared/components/Row';
import { Text } from '../../../shared/components/Text';
import { selectPrefetch, selectPrefetchPercent } from '../../../shared/course/courseSlice';

const LABEL = 'Saving for offline';

/** Shown during the prefetch. It is positioned absolutely, so that it causes no layout shift. */
export function PrefetchProgress() {
  const isDownloading = useSelector((state) => selectPrefetch(state).status === 'downloading');
  const percent = useSelector(selectPrefetchPercent);
  if (!isDownloading) return null;
  return (
    <Row style={styles.row}>
      <ProgressBar label={LABEL} value={percent / 100} height={4} style={styles.bar} />
      <Text variant="small" numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {`${LABEL} · ${percent}%`}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { position: 'absolute', left: 0, bottom: -7, pointerEvents: 'none' },
  bar: { width: 32 },
});
