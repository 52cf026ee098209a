import { useLocale } from '../../hooks/useLocale';
import { AppText } from '../common/AppText';
import { ListRow } from '../common/ListRow';

/** Keeps the count at the right edge beside a long title, where a `value` would wrap below it. */
export function CountRow({ count, ...props }: { title: string; subtitle?: string; count: number }) {
  const { formatNumber } = useLocale();
  return (
    <ListRow
      {...props}
      trailing={<AppText color="onSurfaceVariant">{formatNumber(count)}</AppText>}
    />
  );
}
