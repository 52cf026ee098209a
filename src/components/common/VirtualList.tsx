import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { Ref } from 'react';

/** FlashList fills the viewport in synchronous layout passes, by default of only two rows each. */
const OVERRIDE_PROPS = { initialDrawBatchSize: 10 };
/** A new or newly matching row appears at the top, where it must become visible. */
const VISIBLE_CONTENT_POSITION = { disabled: true };
/** About one row. A changed filter renders all rows within this distance of the viewport anew. */
const DRAW_DISTANCE = 100;

/** A list that renders only the rows near its viewport. */
export function VirtualList<Item>(props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }) {
  return (
    <FlashList
      drawDistance={DRAW_DISTANCE}
      overrideProps={OVERRIDE_PROPS}
      maintainVisibleContentPosition={VISIBLE_CONTENT_POSITION}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      {...props}
    />
  );
}
