import type { StateCode } from '../../domain/region';
import { isProtectedOrClosed } from '../../domain/speciesRule';
import { useLocale } from '../../hooks/useLocale';
import { useRuleStatuses } from '../../hooks/useRules';
import { useRuntime } from '../../hooks/useRuntime';
import { RestrictionWarning } from '../rules/RestrictionWarning';
import { CompareLink } from '../species/CompareLink';

interface CandidateWarningProps {
  speciesId: string;
  candidateIds: string[];
  stateCode: StateCode;
}

/** Appears when the candidate or one of its look-alikes is protected or closed today. */
export function CandidateWarning({ speciesId, candidateIds, stateCode }: CandidateWarningProps) {
  const { t } = useLocale();
  const { lookalikeIds } = useRuntime().catalog.getSpecies(speciesId);
  const isRestricted = isProtectedOrClosed(useRuleStatuses(stateCode)(speciesId));

  /** The restricted look-alikes or, if only the candidate is restricted, its likeliest one. */
  function selectComparisons(restrictedIds: string[]): string[] {
    const isLookalike = (id: string) => lookalikeIds.includes(id);
    return restrictedIds.some(isLookalike)
      ? restrictedIds.filter(isLookalike)
      : [...candidateIds.filter(isLookalike), ...lookalikeIds].slice(0, 1);
  }

  return (
    <RestrictionWarning
      title={t(`species.warning.${isRestricted ? 'releaseTitle' : 'lookalikeTitle'}`)}
      speciesIds={[speciesId, ...lookalikeIds]}
      stateCode={stateCode}
      renderLinks={restrictedIds =>
        selectComparisons(restrictedIds).map(lookalikeId => (
          <CompareLink
            key={lookalikeId}
            speciesId={speciesId}
            otherSpeciesId={lookalikeId}
            stateCode={stateCode}
          />
        ))
      }
    />
  );
}
