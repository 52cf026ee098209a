import { useState, type ReactNode } from 'react';
import { useLocale } from '../../hooks/useLocale';
import { Button } from '../common/Button';
import { Section } from '../common/Section';

/** Free-text baits can run into the thousands, which one scroll view should not render at once. */
const PAGE_SIZE = 30;

interface ExpandableSectionProps<Item> {
  title: string;
  items: Item[];
  initialCount: number;
  renderItems(visibleItems: Item[]): ReactNode;
}

/** Shows the first items, and more on request. Without items it shows nothing. */
export function ExpandableSection<Item>({ title, items, ...props }: ExpandableSectionProps<Item>) {
  const { t } = useLocale();
  const [visibleCount, setVisibleCount] = useState(props.initialCount);
  if (items.length === 0) {
    return null;
  }
  const label = t('statistics.showMore', {
    count: Math.min(items.length - visibleCount, PAGE_SIZE),
  });
  return (
    <Section title={title}>
      {props.renderItems(items.slice(0, visibleCount))}
      {items.length > visibleCount && (
        <Button
          variant="text"
          label={label}
          accessibilityLabel={`${title}: ${label}`}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Section>
  );
}
