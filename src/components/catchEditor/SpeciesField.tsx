import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useWindowDimensions, View } from 'react-native';
import { countTileColumns, selectSpeciesTiles } from '../../domain/speciesTiles';
import type { CatchFormControl } from '../../hooks/useCatchForm';
import { useLocale } from '../../hooks/useLocale';
import { useModal } from '../../hooks/useModal';
import { useSpeciesNames } from '../../hooks/useSpecies';
import { createThemedStyles } from '../../theme/themeContext';
import { RADIUS } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Section } from '../common/Section';
import { Touchable } from '../common/Touchable';
import { SpeciesPickerSheet } from '../species/SpeciesPickerSheet';
import { SpeciesPicture } from '../species/SpeciesPicture';
import { CatchFieldError } from './CatchFieldError';

interface TileProps {
  label: string;
  accessibilityLabel?: string;
  /** Undefined for the tile that opens the picker. */
  isSelected?: boolean;
  onPress(): void;
  children: ReactNode;
}

function Tile({ label, accessibilityLabel, isSelected, onPress, children }: TileProps) {
  const styles = useStyles();
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={accessibilityLabel ?? label}
      onPress={() => onPress()}
      style={isSelected === undefined ? styles.pickerTile : { flex: countTileColumns(label) }}
    >
      <View style={[styles.frame, isSelected && styles.selectedFrame]}>{children}</View>
      <AppText
        variant="label"
        color={isSelected ? 'primaryText' : 'onSurface'}
        isCentered
        maxFontSizeMultiplier={1.3}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

/** Below this width, in points per unit of font scale, three names do not fit side by side. */
const MIN_WIDTH_FOR_THREE_COLUMNS = 340;

/** A modal reports that it is hidden before its window has released the input focus. */
const FOCUS_RELEASE_MS = 100;

interface SpeciesFieldProps {
  control: CatchFormControl;
  recentSpeciesIds: string[];
  isPickerInitiallyOpen: boolean;
  /** Called once nothing covers the form. */
  onSelected(): void;
}

export function SpeciesField({
  control,
  recentSpeciesIds,
  isPickerInitiallyOpen,
  onSelected,
}: SpeciesFieldProps) {
  const styles = useStyles();
  const { t } = useLocale();
  const getSpeciesName = useSpeciesNames();
  const { field } = useController({ control, name: 'speciesId' });
  const picker = useModal(isPickerInitiallyOpen);
  const { width, fontScale } = useWindowDimensions();

  const tileIds = selectSpeciesTiles({
    selectedId: field.value,
    recentSpeciesIds,
    columnCount: width / fontScale < MIN_WIDTH_FOR_THREE_COLUMNS ? 2 : 3,
    getSpeciesName,
  });

  function selectTile(speciesId: string) {
    field.onChange(speciesId);
    onSelected();
  }

  function selectInPicker(speciesId: string) {
    field.onChange(speciesId);
    picker.close(() => setTimeout(onSelected, FOCUS_RELEASE_MS));
  }

  return (
    <Section title={t('catches.fields.species')}>
      <View style={styles.tiles}>
        {tileIds.map(id => (
          <Tile
            key={id}
            label={getSpeciesName(id)}
            isSelected={id === field.value}
            onPress={() => selectTile(id)}
          >
            <SpeciesPicture speciesId={id} style={styles.picture} />
          </Tile>
        ))}
        <Tile
          label={t('common.all')}
          accessibilityLabel={t('catches.speciesPicker.open')}
          onPress={picker.open}
        >
          <View style={[styles.picture, styles.searchPlate]}>
            <Icon name="magnify" size={26} />
          </View>
        </Tile>
      </View>
      <CatchFieldError control={control} name="speciesId" />
      <SpeciesPickerSheet
        modalProps={picker.modalProps}
        selectedId={field.value}
        onSelect={selectInPicker}
      />
    </Section>
  );
}

const FRAME_WIDTH = 4;

const useStyles = createThemedStyles(colors => ({
  tiles: { flexDirection: 'row', marginHorizontal: -FRAME_WIDTH, marginTop: -FRAME_WIDTH },
  pickerTile: { width: 68 },
  frame: {
    padding: FRAME_WIDTH / 2,
    borderWidth: FRAME_WIDTH / 2,
    borderRadius: RADIUS.thumbnail + FRAME_WIDTH,
    borderColor: colors.background,
  },
  selectedFrame: { borderColor: colors.primaryText },
  picture: { width: '100%', height: 56 },
  searchPlate: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.thumbnail,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceVariant,
  },
}));
