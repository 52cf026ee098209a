import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { AppText } from './AppText';
import { SearchField } from './TextField';
import { VirtualList } from './VirtualList';

interface SearchListProps<Item> {
  searchLabel: string;
  findItems(query: string): Item[];
  renderItem(item: Item): ReactElement;
  emptyMessage: string;
  /** Rows above the items. */
  header?: ReactElement;
}

/** The content of a tall sheet for choosing from a long list. */
export function SearchList<Item extends { id: string }>(props: SearchListProps<Item>) {
  const [query, setQuery] = useState('');
  return (
    <>
      <View style={styles.search}>
        <SearchField label={props.searchLabel} value={query} onChangeText={setQuery} />
      </View>
      <VirtualList
        testID="searchResults"
        data={props.findItems(query)}
        keyExtractor={item => item.id}
        renderItem={({ item }) => props.renderItem(item)}
        ListHeaderComponent={props.header}
        ListEmptyComponent={
          <AppText color="onSurfaceVariant" isCentered style={styles.empty}>
            {props.emptyMessage}
          </AppText>
        }
        contentContainerStyle={styles.list}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  list: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  empty: { padding: SPACING.xl },
});
