import { useState, type ReactElement } from 'react';
import { useLocale } from '../../hooks/useLocale';
import { useSpeciesSearch } from '../../hooks/useSpecies';
import type { ModalProps } from '../common/AppModal';
import { ListRow } from '../common/ListRow';
import { SearchSheet } from '../common/SearchSheet';
import { SpeciesPicture } from './SpeciesPicture';

interface SpeciesPickerSheetProps extends ModalProps {
  selectedId: string | undefined;
  /** Limits the choice. */
  speciesIds?: string[];
  header?: ReactElement;
  onSelect(speciesId: string): void;
}

export function SpeciesPickerSheet({
  selectedId,
  speciesIds,
  onSelect,
  ...props
}: SpeciesPickerSheetProps) {
  const { t, language } = useLocale();
  const [query, setQuery] = useState('');
  const matches = useSpeciesSearch(query);
  return (
    <SearchSheet
      {...props}
      title={t('catches.speciesPicker.title')}
      searchLabel={t('catches.speciesPicker.search')}
      emptyMessage={t('catches.speciesPicker.noMatch')}
      query={query}
      onChangeQuery={setQuery}
      items={speciesIds ? matches.filter(species => speciesIds.includes(species.id)) : matches}
      renderItem={({ id, name, latin }) => (
        <ListRow
          leading={<SpeciesPicture speciesId={id} />}
          title={name[language]}
          subtitle={latin}
          accessibilityLabel={name[language]}
          isSelected={id === selectedId}
          onPress={() => onSelect(id)}
        />
      )}
    />
  );
}
