import { StyleSheet, View } from 'react-native';
import { ListGroup } from '../components/ListGroup';
import { SpokenLine } from './SpokenLine';

/** A card that lists `phrases`, each with its translation and play button. */
export function PhraseList({ title, phrases }) {
  return (
    <ListGroup title={title}>
      {phrases.map((phrase, index) => (
        <View key={index} style={styles.row}>
          <SpokenLine phrase={phrase} />
        </View>
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 6 },
});
