import type { ReactElement } from 'react';
import { useLocale } from '../../hooks/useLocale';
import { useSpeciesSearch } from '../../hooks/useSpecies';
import type { ModalProps } from '../common/AppModal';
import { ListRow } from '../common/ListRow';
import { SearchList } from '../common/SearchList';
import { Sheet } from '../common/Sheet';
import { SpeciesPicture } from './SpeciesPicture';

interface SpeciesOptionsProps {
  selectedId: string | undefined;
  /** Limits the choice. */
  speciesIds?: string[];
  header?: ReactElement;
  onSelect(speciesId: string): void;
}

function SpeciesOptions({ selectedId, speciesIds, header, onSelect }: SpeciesOptionsProps) {
  const { t, language } = useLocale();
  const searchSpecies = useSpeciesSearch();
  return (
    <SearchList
      searchLabel={t('catches.speciesPicker.search')}
      emptyMessage={t('catches.speciesPicker.noMatch')}
      header={header}
      findItems={query => searchSpecies(query).filter(({ id }) => speciesIds?.includes(id) ?? true)}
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

export function SpeciesPickerSheet({
  modalProps,
  ...props
}: SpeciesOptionsProps & { modalProps: ModalProps }) {
  const { t } = useLocale();
  return (
    <Sheet isTall title={t('catches.speciesPicker.title')} {...modalProps}>
      <SpeciesOptions {...props} />
    </Sheet>
  );
}
