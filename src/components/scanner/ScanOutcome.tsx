import { useEffect, useEffectEvent } from 'react';
import type { PreparedPhoto } from '../../domain/catchForm';
import type { ScanResult } from '../../domain/scanResult';
import { useLocale } from '../../hooks/useLocale';
import { useScanResult } from '../../hooks/useScanner';
import { useGermanHomeState } from '../../hooks/useSettings';
import { formatInState, joinParts } from '../../i18n/phrases';
import { Button } from '../common/Button';
import { Callout } from '../common/Callout';
import { Section } from '../common/Section';
import { CandidateCard } from './CandidateCard';
import { ScanProgress } from './ScanProgress';

interface CandidateListProps {
  result: ScanResult;
  onUse(speciesId: string): void;
}

function CandidateList({ result: { verdict, candidates }, onUse }: CandidateListProps) {
  const locale = useLocale();
  const { t } = locale;
  const stateCode = useGermanHomeState();
  const isIdentified = verdict === 'identified';
  return (
    <Section
      title={joinParts([
        t(`scanner.candidates.${isIdentified ? 'identified' : 'uncertain'}`),
        stateCode && t('scanner.rulesInState', { inState: formatInState(locale, stateCode) }),
      ])}
    >
      {stateCode === null && (
        <Callout
          tone="info"
          title={t('rules.check.noStateTitle')}
          message={t('rules.check.noStateMessage')}
        />
      )}
      {candidates.map((candidate, index) => (
        <CandidateCard
          key={candidate.speciesId}
          candidate={candidate}
          candidateIds={candidates.map(({ speciesId }) => speciesId)}
          emphasis={!isIdentified ? 'subdued' : index === 0 ? 'best' : 'normal'}
          onUse={() => onUse(candidate.speciesId)}
        />
      ))}
    </Section>
  );
}

interface ScanOutcomeProps {
  /** Null for an unreadable image. */
  photo: PreparedPhoto | null;
  /** Uses this species at once. */
  chosenSpeciesId?: string;
  /** A species that is no candidate has no `confidence`. */
  onUse(speciesId: string, confidence?: number): void;
  onPickManually(): void;
}

export function ScanOutcome({ photo, chosenSpeciesId, onUse, onPickManually }: ScanOutcomeProps) {
  const { t } = useLocale();
  const { data: result, isFetching, refetch } = useScanResult(photo);

  function selectSpecies(speciesId: string) {
    const candidate = result?.candidates.find(entry => entry.speciesId === speciesId);
    onUse(speciesId, candidate?.confidence);
  }

  const selectChosenSpecies = useEffectEvent(selectSpecies);
  useEffect(() => {
    if (chosenSpeciesId) {
      selectChosenSpecies(chosenSpeciesId);
    }
  }, [chosenSpeciesId]);

  if (isFetching) {
    return <ScanProgress />;
  }
  const verdict = result?.verdict ?? 'failed';
  return (
    <>
      {verdict !== 'identified' && (
        <>
          <Callout
            tone={verdict === 'failed' ? 'error' : 'info'}
            icon={verdict === 'failed' ? undefined : 'help-circle-outline'}
            title={t(`scanner.doubts.${verdict}.title`)}
            message={t(`scanner.doubts.${verdict}.message`)}
          />
          <Button variant="primary" label={t('scanner.pickManually')} onPress={onPickManually} />
        </>
      )}
      {verdict === 'failed' && (
        <Button icon="refresh" label={t('common.retry')} onPress={refetch} />
      )}
      {result && result.candidates.length > 0 && (
        <CandidateList result={result} onUse={selectSpecies} />
      )}
      {verdict === 'identified' && (
        <Button icon="magnify" label={t('scanner.otherSpecies')} onPress={onPickManually} />
      )}
    </>
  );
}
