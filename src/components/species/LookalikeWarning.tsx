import type { StateCode } from '../../domain/region';
import { useLocale } from '../../hooks/useLocale';
import { useRuntime } from '../../hooks/useRuntime';
import { RestrictionWarning } from '../rules/RestrictionWarning';
import { CompareLink } from './CompareLink';

/** Appears when a look-alike of the species is protected or closed today. */
export function LookalikeWarning(props: { speciesId: string; stateCode: StateCode }) {
  const { t } = useLocale();
  const { lookalikeIds } = useRuntime().catalog.getSpecies(props.speciesId);
  return (
    <RestrictionWarning
      title={t('species.warning.lookalikeTitle')}
      speciesIds={lookalikeIds}
      stateCode={props.stateCode}
      renderLinks={restrictedIds =>
        restrictedIds.map(lookalikeId => (
          <CompareLink key={lookalikeId} {...props} otherSpeciesId={lookalikeId} />
        ))
      }
    />
  );
}
