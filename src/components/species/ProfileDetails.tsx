import { useDeferredValue } from 'react';
import { useSpeciesProfile } from '../../hooks/useSpecies';
import { QueryFallback } from '../common/QueryFallback';
import { LookalikeSection } from './LookalikeSection';
import {
  AnglingSection,
  BiologySection,
  FeatureSection,
  type ProfileSectionProps,
} from './ProfileSections';

/** The long texts of a profile. They lie below the fold, so they render after the rule. */
export function ProfileDetails(props: Omit<ProfileSectionProps, 'profile'>) {
  const query = useSpeciesProfile(props.species.id);
  const profile = useDeferredValue(query.data ?? null, null);
  if (!profile) {
    return query.isError && <QueryFallback query={query} />;
  }
  return (
    <>
      <FeatureSection {...props} profile={profile} />
      <LookalikeSection {...props} profile={profile} />
      <AnglingSection {...props} profile={profile} />
      <BiologySection {...props} profile={profile} />
    </>
  );
}
