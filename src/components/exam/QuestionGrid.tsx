import { View } from 'react-native';
import type { ExamAnswers, PaperQuestion } from '../../domain/exam/attempt';
import { useLocale } from '../../hooks/useLocale';
import { createThemedStyles } from '../../theme/themeContext';
import { RADIUS, TOUCH_TARGET } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Section } from '../common/Section';
import { Row } from '../common/Stack';
import { Touchable } from '../common/Touchable';

interface QuestionGridProps {
  questions: PaperQuestion[];
  answers: ExamAnswers;
  flaggedIds: string[];
  currentId: string;
  onSelect(question: PaperQuestion): void;
}

/** An answered question is filled and an open one outlined, so colour is not the only sign. */
export function QuestionGrid({ questions, answers, flaggedIds, ...props }: QuestionGridProps) {
  const styles = useStyles();
  const { t } = useLocale();
  const answeredLabel = t('exam.simulation.answered');
  const openLabel = t('exam.simulation.open');

  function renderCell(question: PaperQuestion) {
    const isAnswered = answers[question.id] !== undefined;
    const isFlagged = flaggedIds.includes(question.id);
    const labelParts = [
      t('exam.simulation.question', { number: question.number }),
      isAnswered ? answeredLabel : openLabel,
      isFlagged && t('exam.simulation.flagged'),
    ];
    return (
      <Touchable
        key={question.id}
        aria-label={labelParts.filter(Boolean).join(', ')}
        onPress={() => props.onSelect(question)}
        style={[
          styles.cell,
          isAnswered && styles.answered,
          question.id === props.currentId && styles.current,
        ]}
      >
        <AppText
          variant="bodyStrong"
          color={isAnswered ? 'background' : 'onSurface'}
          maxFontSizeMultiplier={1.3}
        >
          {question.number}
        </AppText>
        {isFlagged && (
          <View style={styles.flag}>
            <Icon name="flag" size={14} color="onPrimary" />
          </View>
        )}
      </Touchable>
    );
  }

  return [...new Set(questions.map(question => question.areaName))].map(areaName => (
    <Section key={areaName} title={areaName}>
      <Row isWrapping>
        {questions.filter(question => question.areaName === areaName).map(renderCell)}
      </Row>
    </Section>
  ));
}

const useStyles = createThemedStyles(colors => ({
  cell: {
    width: TOUCH_TARGET + 2,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.thumbnail,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  answered: { borderColor: colors.onSurfaceVariant, backgroundColor: colors.onSurfaceVariant },
  current: { borderWidth: 3, borderColor: colors.primaryText },
  flag: {
    position: 'absolute',
    top: -6,
    right: -6,
    padding: 3,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primary,
  },
}));
