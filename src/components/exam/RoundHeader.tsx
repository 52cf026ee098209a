import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useLocale } from '../../hooks/useLocale';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { ProgressBar } from '../common/ProgressBar';
import { StackHeader } from '../common/ScreenHeader';
import { Column, Row } from '../common/Stack';

interface RoundHeaderProps {
  title: string;
  actions?: ReactNode;
  fraction: number;
  /** The line below the progress bar, with `status` at its right edge. */
  overline?: string;
  status?: ReactNode;
}

export function RoundHeader({ title, actions, fraction, overline, status }: RoundHeaderProps) {
  const { t } = useLocale();
  return (
    <>
      <StackHeader exit="close" title={title} actions={actions} />
      <Column gap="sm" style={styles.progress}>
        <ProgressBar fraction={fraction} label={t('exam.roundProgress')} color="primaryText" />
        {overline ? (
          <Row>
            <AppText variant="overline" numberOfLines={2} style={styles.overline}>
              {overline}
            </AppText>
            {status}
          </Row>
        ) : null}
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  overline: { flex: 1 },
});
