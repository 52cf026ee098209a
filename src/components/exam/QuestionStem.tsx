import { StyleSheet } from 'react-native';
import type { Question } from '../../domain/exam/question';
import { FONTS } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { QuestionPicture } from './QuestionPicture';

interface QuestionStemProps {
  question: Pick<Question, 'text' | 'imageRef'>;
  /** For a list of questions. */
  isCompact?: boolean;
}

export function QuestionStem({ question, isCompact }: QuestionStemProps) {
  return (
    <>
      {question.imageRef && <QuestionPicture imageRef={question.imageRef} />}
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

const styles = StyleSheet.create({ text: { fontFamily: FONTS.semiBold } });
