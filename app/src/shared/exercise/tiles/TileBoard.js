import { useRef, useState } from 'react';
import { View } from 'react-native';
import { useKeys } from '../../hooks/useKeys';
import { createMotionComponent } from '../../motion/lazyMotion';
import { makeStyles, space } from '../../theme';
import { KeyHint } from '../KeyHint';
import { useCompactLayout } from '../useCompactLayout';
import { useNumberKeys } from '../useNumberKeys';
import { dropPosition, measureBox } from './dropPosition';
import { TileHole } from './Tile';

const DragArea = createMotionComponent('DragArea');
const DraggableTile = createMotionComponent('DraggableTile');

// On a compact layout, tiles with more characters than this in total are drawn smaller.
const MAX_COMPACT_LENGTH = 40;

/** A line to build a sentence on, over its tiles. A tile moves by tap, drag or number key. */
export function TileBoard({ words, disabled, onChange }) {
  const styles = useStyles();
  const isCompact = useCompactLayout();
  const isDense = isCompact && words.join(' ').length > MAX_COMPACT_LENGTH;
  const tilesStyle = [styles.tiles, isDense && styles.denseTiles];
  const line = useRef(null);
  const seats = useRef({});
  const [placed, setPlaced] = useState([]);
  const [lifted, setLifted] = useState(null);
  const without = (tile) => placed.filter((other) => other !== tile);

  function arrange(tiles) {
    setPlaced(tiles);
    onChange(tiles.map((tile) => words[tile]).join(' '));
  }

  const toggle = (tile) => arrange(placed.includes(tile) ? without(tile) : [...placed, tile]);

  async function drop(tile, point) {
    const others = without(tile);
    const views = [line.current, ...others.map((other) => seats.current[other])];
    const [area, ...boxes] = await Promise.all(views.map(measureBox));
    if (point.y > area.y + area.height + space.sm) return arrange(others);
    const last = boxes.at(-1) ?? area;
    const y = Math.min(Math.max(point.y, area.y + 1), last.y + last.height);
    const at = dropPosition({ x: point.x, y }, boxes);
    arrange([...others.slice(0, at), tile, ...others.slice(at)]);
  }

  useNumberKeys([...words.keys()], toggle, !disabled);
  useKeys({ Backspace: () => arrange(placed.slice(0, -1)) }, !disabled);

  const renderTile = (tile) => (
    <View
      key={tile}
      ref={(view) => void (view && (seats.current[tile] = view))}
      collapsable={false}
      style={tile === lifted && styles.raised}
    >
      <DraggableTile
        word={words[tile]}
        isDense={isDense}
        disabled={disabled}
        onPress={() => toggle(tile)}
        onLift={() => setLifted(tile)}
        onDrop={(point) => drop(tile, point)}
      />
      {!placed.includes(tile) && <KeyHint index={tile} style={styles.keyHint} />}
    </View>
  );

  return (
    <DragArea style={isCompact ? styles.compactBoard : styles.board}>
      <View
        ref={line}
        collapsable={false}
        role="group"
        aria-label="Your sentence"
        style={[
          tilesStyle,
          styles.line,
          isDense && styles.denseLine,
          placed.includes(lifted) && styles.raised,
        ]}
      >
        {placed.map(renderTile)}
      </View>
      <View role="group" aria-label="Words" style={[tilesStyle, styles.bank]}>
        {words.map((word, tile) =>
          placed.includes(tile) ? (
            <TileHole key={tile} word={word} isDense={isDense} />
          ) : (
            renderTile(tile)
          ),
        )}
      </View>
    </DragArea>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  board: { gap: space.lg },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', alignContent: 'flex-start', gap: space.sm },
  line: { minHeight: 110, paddingBottom: space.sm, borderBottomWidth: 2, borderColor: colors.line },
  compactBoard: { gap: space.sm },
  denseTiles: { gap: space.xs },
  denseLine: { minHeight: 98, paddingBottom: space.xs },
  keyHint: { top: 0, left: 6, fontSize: 10 },
  bank: { justifyContent: 'center' },
  raised: { zIndex: 1 },
}));
