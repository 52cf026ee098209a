import type { ListRenderItemInfo } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getCatchDateTime, type LoggedCatch } from '../../domain/catch';
import type { LocalDate } from '../../domain/localTime';
import { useToday } from '../../hooks/useClock';
import { useLocale } from '../../hooks/useLocale';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { FLOATING_BUTTON_CLEARANCE } from '../common/FloatingButton';
import { VirtualList } from '../common/VirtualList';
import { CatchRow } from './CatchRow';

/** A month heading is the first day of that month. */
type ListItem = LocalDate | LoggedCatch;

function insertMonthHeadings(catches: LoggedCatch[]): ListItem[] {
  const months = catches.map(record => `${getCatchDateTime(record).slice(0, 7)}-01`);
  return catches.flatMap((record, index) => {
    const month = months[index];
    return month && month !== months[index - 1] ? [month, record] : [record];
  });
}

interface CatchListProps {
  pages: LoggedCatch[][];
  header: ReactElement;
  emptyState: ReactElement;
  onEndReached(): void;
}

export function CatchList({ pages, header, emptyState, onEndReached }: CatchListProps) {
  const { formatDate } = useLocale();
  const today = useToday();

  function renderItem({ item }: ListRenderItemInfo<ListItem>) {
    return typeof item === 'string' ? (
      <AppText role="heading" variant="overline" style={styles.month}>
        {formatDate(item, 'monthYear')}
      </AppText>
    ) : (
      <View style={styles.row}>
        <CatchRow record={item} today={today} />
      </View>
    );
  }

  return (
    <VirtualList
      data={insertMonthHeadings(pages.flat())}
      keyExtractor={item => (typeof item === 'string' ? item : item.id)}
      getItemType={item => typeof item}
      renderItem={renderItem}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      onEndReached={onEndReached}
      onEndReachedThreshold={1.5}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: FLOATING_BUTTON_CLEARANCE },
  month: { paddingTop: SPACING.md, paddingBottom: SPACING.sm },
  row: { paddingBottom: SPACING.sm },
});
