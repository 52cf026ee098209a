import type { ReactNode } from 'react';
import type { StateCode } from '../../domain/region';
import { isProtectedOrClosed } from '../../domain/speciesRule';
import { useLocale } from '../../hooks/useLocale';
import { useRuleStatuses } from '../../hooks/useRules';
import { useSpeciesNames } from '../../hooks/useSpecies';
import { formatInState } from '../../i18n/phrases';
import { Callout } from '../common/Callout';

interface RestrictionWarningProps {
  title: string;
  speciesIds: string[];
  stateCode: StateCode;
  /** Receives the species that the warning names. */
  renderLinks?(restrictedIds: string[]): ReactNode;
}

/** Names those of `speciesIds` that are protected or closed today; without any it is absent. */
export function RestrictionWarning({
  title,
  speciesIds,
  stateCode,
  renderLinks,
}: RestrictionWarningProps) {
  const locale = useLocale();
  const getName = useSpeciesNames();
  const getStatus = useRuleStatuses(stateCode);
  const inState = formatInState(locale, stateCode);
  const restrictions = speciesIds.flatMap(speciesId => {
    const status = getStatus(speciesId);
    return isProtectedOrClosed(status) ? [{ speciesId, status }] : [];
  });
  const sentences = restrictions.map(({ speciesId, status }) =>
    locale.t(`species.warning.${status}`, { species: getName(speciesId), inState }),
  );
  return restrictions.length === 0 ? null : (
    <Callout tone="warning" title={title} message={sentences.join(' ')}>
      {renderLinks?.(restrictions.map(({ speciesId }) => speciesId))}
    </Callout>
  );
}
