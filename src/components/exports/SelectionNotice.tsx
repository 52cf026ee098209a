import { useLocale } from '../../hooks/useLocale';
import { Callout } from '../common/Callout';
import type { IconName } from '../common/Icon';

interface SelectionNoticeProps {
  /** Undefined while it loads. */
  catchCount: number | undefined;
  limit: number;
  icon: IconName;
  /** Describes the file. */
  message: string;
}

export function SelectionNotice({ catchCount, limit, ...props }: SelectionNoticeProps) {
  const { t } = useLocale();
  if (catchCount === undefined) {
    return null;
  }
  if (catchCount === 0) {
    return (
      <Callout
        tone="info"
        title={t('exports.emptyRange')}
        message={t('exports.emptyRangeMessage')}
      />
    );
  }
  if (catchCount > limit) {
    return (
      <Callout
        tone="warning"
        title={t('exports.tooMany')}
        message={t('exports.tooManyMessage', { limit })}
      />
    );
  }
  return (
    <Callout tone="neutral" title={t('statistics.catchCount', { count: catchCount })} {...props} />
  );
}
