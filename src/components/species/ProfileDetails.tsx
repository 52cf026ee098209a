import { useSpeciesProfile } from '../../hooks/useSpecies';
import { QueryFallback } from '../common/QueryFallback';
import { LookalikeSection } from './LookalikeSection';
import {
  AnglingSection,
  BiologySection,
  FeatureSection,
  type ProfileSectionProps,
} from './ProfileSections';

/** The long texts of a profile. They load below the fold, so no spinner is shown. */
export function ProfileDetails(props: Omit<ProfileSectionProps, 'profile'>) {
  const query = useSpeciesProfile(props.species.id);
  const profile = query.data;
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
