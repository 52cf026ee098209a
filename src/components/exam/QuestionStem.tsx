import { Image, View } from 'react-native';
import type { Question } from '../../domain/exam/question';
import { useLocale } from '../../hooks/useLocale';
import { useRuntime } from '../../hooks/useRuntime';
import { createThemedStyles } from '../../theme/themeContext';
import { FONTS, RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from '../common/AppText';

interface QuestionStemProps {
  question: Pick<Question, 'text' | 'imageRef'>;
  /** For a list of questions. */
  isCompact?: boolean;
}

/** The picture's label is the same for all questions, so that it never gives away the answer. */
export function QuestionStem({ question, isCompact }: QuestionStemProps) {
  const styles = useStyles();
  const { t } = useLocale();
  const { assets } = useRuntime();
  return (
    <>
      {question.imageRef && (
        <View accessible role="img" aria-label={t('exam.picture')} style={styles.plate}>
          <Image
            source={{ uri: assets.getImageUri(question.imageRef) }}
            resizeMode="contain"
            fadeDuration={0}
            style={styles.image}
          />
        </View>
      )}
      <AppText
        role="heading"
        variant={isCompact ? 'bodyStrong' : 'heading'}
        maxFontSizeMultiplier={1.6}
        style={styles.text}
      >
        {question.text}
      </AppText>
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  plate: {
    aspectRatio: 2,
    padding: SPACING.sm,
    borderRadius: RADIUS.card,
    backgroundColor: colors.illustrationBackground,
  },
  image: { width: '100%', height: '100%' },
  text: { fontFamily: FONTS.semiBold },
}));
