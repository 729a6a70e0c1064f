import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useAppDispatch } from '../../store/hooks';
import { mapSentTo } from '../../store/viewSlice';
import { space } from '../../theme/tokens';
import { FiltersButton } from '../FiltersButton';
import { SearchField } from './SearchField';
import { SearchResults } from './SearchResults';
import { useBackButton } from './useBackButton';
import { useSearchResults, type SearchResult } from './useSearchResults';

interface Props {
  children: ReactNode;
  onSearching?: (isSearching: boolean) => void;
}

/** The search field with the filters button. While there is text, results stand in for the children. */
export function PlaceSearch({ children, onSearching }: Props) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [text, setText] = useState('');
  const search = useSearchResults(text);

  function type(next: string) {
    setText(next);
    onSearching?.(next.trim() !== '');
  }

  function choose({ camera, terraceId }: SearchResult) {
    type('');
    Keyboard.dismiss();
    dispatch(mapSentTo(camera));
    if (terraceId) navigation.navigate('Terrace', { terraceId });
  }

  useBackButton(text !== '', () => type(''));

  const [first] = search.results;
  return (
    <View style={styles.search}>
      <View style={styles.bar}>
        <SearchField text={text} onChange={type} onSubmit={() => first && choose(first)} />
        <FiltersButton isFloating />
      </View>
      {text.trim() ? <SearchResults {...search} onChoose={choose} /> : children}
    </View>
  );
}

const styles = StyleSheet.create({
  search: { flexShrink: 1, gap: space.xs, pointerEvents: 'box-none' },
  bar: { flexDirection: 'row', alignItems: 'center', gap: space.sm, pointerEvents: 'box-none' },
});
