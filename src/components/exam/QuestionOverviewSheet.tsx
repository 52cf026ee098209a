import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../hooks/useLocale';
import { formatShare } from '../../i18n/examPhrases';
import { SPACING } from '../../theme/tokens';
import type { ModalProps } from '../common/AppModal';
import { Button } from '../common/Button';
import { ScrollContent } from '../common/Screen';
import { Sheet } from '../common/Sheet';
import { QuestionGrid } from './QuestionGrid';

interface QuestionOverviewSheetProps extends ComponentProps<typeof QuestionGrid> {
  modalProps: ModalProps;
  onSubmit(): void;
}

export function QuestionOverviewSheet({
  modalProps,
  onSubmit,
  ...gridProps
}: QuestionOverviewSheetProps) {
  const locale = useLocale();
  const { t } = locale;
  const share = formatShare(
    locale,
    Object.keys(gridProps.answers).length,
    gridProps.questions.length,
  );
  return (
    <Sheet title={t('exam.simulation.answeredCount', { share })} {...modalProps}>
      <ScrollContent>
        <QuestionGrid {...gridProps} />
      </ScrollContent>
      <View style={styles.footer}>
        <Button variant="primary" label={t('exam.simulation.submit')} onPress={onSubmit} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
