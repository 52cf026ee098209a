import { useEffect, useEffectEvent } from 'react';
import { formatDuration } from '../../domain/exam/attempt';
import { useLocale } from '../../hooks/useLocale';
import { useRemainingSeconds } from '../../hooks/useSimulation';
import { createThemedStyles } from '../../theme/themeContext';
import { RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Row } from '../common/Stack';

const WARNING_SECONDS = 5 * 60;

/** A component of its own, so that a tick renders nothing else. */
export function Countdown({ deadlineAt, onExpire }: { deadlineAt: string; onExpire(): void }) {
  const styles = useStyles();
  const { t } = useLocale();
  const remainingSeconds = useRemainingSeconds(deadlineAt);
  const hasExpired = remainingSeconds === 0;
  const handleExpiry = useEffectEvent(onExpire);
  useEffect(() => {
    if (hasExpired) {
      handleExpiry();
    }
  }, [hasExpired]);

  const time = formatDuration(remainingSeconds);
  const isUrgent = remainingSeconds <= WARNING_SECONDS;
  const color = isUrgent ? 'error' : 'onSurface';
  return (
    <Row
      accessible
      role="timer"
      aria-label={t('exam.simulation.remaining', { time })}
      gap="xs"
      style={styles.pill}
    >
      <Icon name={isUrgent ? 'timer-alert-outline' : 'timer-outline'} size={18} color={color} />
      <AppText variant="label" color={color} style={styles.time}>
        {time}
      </AppText>
    </Row>
  );
}

const useStyles = createThemedStyles(colors => ({
  pill: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm - 2,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  time: { fontVariant: ['tabular-nums'] },
}));
