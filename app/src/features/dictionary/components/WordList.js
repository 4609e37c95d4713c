import { canOpen, cardOf, cardStrength } from '@fole/core';
import { searchWords } from '@fole/core/src/practice/search.js';
import { useDeferredValue, useMemo, useRef, useState } from 'react';
import { FlatList, Platform } from 'react-native';
import { useSelector } from 'react-redux';
import { Header } from '../../../shared/components/Header';
import { Screen } from '../../../shared/components/Screen';
import { Stack } from '../../../shared/components/Stack';
import { StatusView } from '../../../shared/components/StatusView';
import { Text } from '../../../shared/components/Text';
import { TextField } from '../../../shared/components/TextField';
import { formatCount } from '../../../shared/formatCount';
import { useContentStyle } from '../../../shared/hooks/useContentStyle';
import { selectCardProgress, selectFullAccess } from '../../../shared/store';
import { WordRow } from './WordRow';

const MAX_QUERY_LENGTH = 60;

// In a browser any scrolling counts as a drag, which would take the focus from the search field.
const KEYBOARD_DISMISS_MODE = Platform.select({ web: 'none', default: 'on-drag' });

export function WordList({ lexicon }) {
  const listRef = useRef(null);
  const contentStyle = useContentStyle();
  const fullAccess = useSelector(selectFullAccess);
  const progress = useSelector(selectCardProgress);
  // Words with a card sort first. The order is fixed on mount, so adding a card moves no row.
  const [initialProgress] = useState(progress);
  const [searchText, setSearchText] = useState('');
  const query = useDeferredValue(searchText.trim());

  const rows = useMemo(() => {
    const hadCard = (word) => Boolean(cardOf(initialProgress, word.id));
    const others = lexicon.filter((word) => !hadCard(word) && canOpen(word, fullAccess));
    const words = [...lexicon.filter(hadCard), ...others];
    return query ? searchWords(words, query) : words.map((word) => ({ word }));
  }, [lexicon, initialProgress, fullAccess, query]);

  function changeSearchText(text) {
    setSearchText(text);
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }

  const cardCount = rows.filter(({ word }) => cardOf(progress, word.id)).length;
  const header = (
    <Stack gap={12}>
      <Header leave="back" fallback="/practice" caption="Fjalët e mia" title="My words" />
      <TextField
        role="searchbox"
        aria-label="Search in Albanian or English"
        placeholder="Albanian or English"
        value={searchText}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        clearButtonMode="while-editing"
        enterKeyHint="search"
        onChangeText={changeSearchText}
      />
    </Stack>
  );

  return (
    <Screen scroll={false} bare header={header}>
      <FlatList
        ref={listRef}
        data={rows}
        extraData={progress}
        keyExtractor={({ word }) => word.id}
        renderItem={({ item }) => (
          <WordRow {...item} strength={cardStrength(cardOf(progress, item.word.id))} />
        )}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode={KEYBOARD_DISMISS_MODE}
        contentContainerStyle={[contentStyle, { paddingTop: 4 }]}
        ListHeaderComponent={
          <Text role="status" variant="caption">
            {rows.length > 0
              ? `${formatCount(rows.length, 'word')} · ${cardCount} in your review`
              : ''}
          </Text>
        }
        ListEmptyComponent={
          <StatusView
            kind="empty"
            icon="search"
            title="No word found"
            message={`It is not in ${fullAccess ? 'the course' : 'the free units'}. Try fewer letters, or the other language.`}
          />
        }
      />
    </Screen>
  );
}
