import { Fragment, useEffect, useEffectEvent } from 'react';
import type { PreparedPhoto } from '../../domain/catchForm';
import type { StateCode } from '../../domain/region';
import type { ScanResult } from '../../domain/scanResult';
import { useLocale } from '../../hooks/useLocale';
import { useScanResult } from '../../hooks/useScanner';
import { Button } from '../common/Button';
import { Callout } from '../common/Callout';
import { CoastWarning } from '../rules/CoastWarning';
import { NoStateNotice } from '../rules/NoStateNotice';
import { StateHeading } from '../rules/StateHeading';
import { CandidateCard } from './CandidateCard';
import { ScanProgress } from './ScanProgress';

interface StateSelection {
  stateCode: StateCode | null;
  onChangeState(stateCode: StateCode): void;
}

interface CandidateListProps extends StateSelection {
  result: ScanResult;
  onUse(speciesId: string): void;
}

function CandidateList({ result, stateCode, onChangeState, onUse }: CandidateListProps) {
  const { t } = useLocale();
  const isIdentified = result.verdict === 'identified';
  const candidateIds = result.candidates.map(({ speciesId }) => speciesId);
  return (
    <>
      <StateHeading
        title={t(`scanner.candidates.${isIdentified ? 'identified' : 'uncertain'}`)}
        stateCode={stateCode}
        onChangeState={onChangeState}
      />
      {stateCode === null && <NoStateNotice />}
      {result.candidates.map((candidate, index) => (
        <Fragment key={candidate.speciesId}>
          <CandidateCard
            candidate={candidate}
            candidateIds={candidateIds}
            stateCode={stateCode}
            emphasis={!isIdentified ? 'subdued' : index === 0 ? 'best' : 'normal'}
            onUse={() => onUse(candidate.speciesId)}
          />
          {index === 0 && <CoastWarning stateCode={stateCode} />}
        </Fragment>
      ))}
    </>
  );
}

interface ScanOutcomeProps extends StateSelection {
  /** Null for an unreadable image. */
  photo: PreparedPhoto | null;
  /** Uses this species at once. */
  chosenSpeciesId?: string;
  /** A species that is no candidate has no `confidence`. */
  onUse(speciesId: string, confidence?: number): void;
  onPickManually(): void;
}

export function ScanOutcome({
  photo,
  chosenSpeciesId,
  onUse,
  onPickManually,
  ...stateSelection
}: ScanOutcomeProps) {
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
        <CandidateList {...stateSelection} result={result} onUse={selectSpecies} />
      )}
      {verdict === 'identified' && (
        <Button icon="magnify" label={t('scanner.otherSpecies')} onPress={onPickManually} />
      )}
    </>
  );
}
