import { findDecidingFeatures, type QuizQuestion } from '../../domain/exam/fishQuiz';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLocale } from '../../hooks/useLocale';
import { useSpeciesNames, useSpeciesProfile } from '../../hooks/useSpecies';
import { Button } from '../common/Button';
import { Callout } from '../common/Callout';

export function QuizFeedback({ question, chosenId }: { question: QuizQuestion; chosenId: string }) {
  const { t, language } = useLocale();
  const navigation = useAppNavigation();
  const { speciesId } = question;
  const name = useSpeciesNames()(speciesId);
  const profile = useSpeciesProfile(speciesId).data;
  const features = profile ? findDecidingFeatures(profile, question, chosenId) : [];
  const isRight = chosenId === speciesId;
  const isLookalike = profile?.differences[chosenId] !== undefined;
  return (
    <>
      <Callout
        tone={isRight ? 'success' : 'warning'}
        icon="magnify"
        title={t(isRight ? 'exam.quiz.right' : 'exam.quiz.wrong', { name })}
        message={features.map(feature => feature[language]).join('; ')}
      />
      <Button
        variant="text"
        label={t(isLookalike ? 'exam.quiz.compare' : 'exam.quiz.details')}
        onPress={() =>
          isLookalike
            ? navigation.navigate('SpeciesCompare', { speciesId, otherSpeciesId: chosenId })
            : navigation.navigate('SpeciesDetail', { speciesId })
        }
      />
    </>
  );
}
