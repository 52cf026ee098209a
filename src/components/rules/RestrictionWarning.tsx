import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { StateCode } from '../../domain/region';
import { isProtectedOrClosed } from '../../domain/speciesRule';
import { useLocale } from '../../hooks/useLocale';
import { useRuleStatuses } from '../../hooks/useRules';
import { useSpeciesNames } from '../../hooks/useSpecies';
import { formatInState } from '../../i18n/phrases';
import { SPACING } from '../../theme/tokens';
import { Callout } from '../common/Callout';
import { Column } from '../common/Stack';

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
  const restrictedIds = speciesIds.filter(speciesId => isProtectedOrClosed(getStatus(speciesId)));
  if (restrictedIds.length === 0) {
    return null;
  }
  const lines = (['protected', 'closed'] as const).flatMap(status => {
    const names = restrictedIds
      .filter(id => getStatus(id) === status)
      .map(getName)
      .join(', ');
    return names ? [locale.t(`species.warning.${status}`, { names, inState })] : [];
  });
  return (
    <Callout tone="warning" title={title} message={lines.join('\n')}>
      {renderLinks && <Column style={styles.links}>{renderLinks(restrictedIds)}</Column>}
    </Callout>
  );
}

// The last touch target reaches into the callout's padding.
const styles = StyleSheet.create({ links: { marginBottom: -SPACING.md } });
