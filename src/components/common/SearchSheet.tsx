import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/tokens';
import type { ModalProps } from './AppModal';
import { AppText } from './AppText';
import { Sheet } from './Sheet';
import { SearchField } from './TextField';

interface SearchSheetProps<Item> extends ModalProps {
  title: string;
  searchLabel: string;
  query: string;
  onChangeQuery(query: string): void;
  items: Item[];
  renderItem(item: Item): ReactElement;
  emptyMessage: string;
  /** Rows above the items. */
  header?: ReactElement;
}

/** A sheet for choosing from a long list. The query is cleared when it closes. */
export function SearchSheet<Item extends { id: string }>(props: SearchSheetProps<Item>) {
  function handleHidden() {
    props.onChangeQuery('');
    props.onHidden?.();
  }

  return (
    <Sheet
      isTall
      title={props.title}
      isVisible={props.isVisible}
      onClose={props.onClose}
      onHidden={handleHidden}
    >
      <View style={styles.search}>
        <SearchField
          label={props.searchLabel}
          value={props.query}
          onChangeText={props.onChangeQuery}
        />
      </View>
      <FlashList
        testID="searchResults"
        data={props.items}
        keyExtractor={item => item.id}
        renderItem={({ item }) => props.renderItem(item)}
        ListHeaderComponent={props.header}
        ListEmptyComponent={
          <AppText color="onSurfaceVariant" isCentered style={styles.empty}>
            {props.emptyMessage}
          </AppText>
        }
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.list}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  list: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  empty: { padding: SPACING.xl },
});
