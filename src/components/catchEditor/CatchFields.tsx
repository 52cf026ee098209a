import { memo, type RefObject } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { StyleSheet, View, type ScrollView } from 'react-native';
import type { CatchHistoryEntry } from '../../domain/catch';
import type { CatchFormInput, CatchFormOutput } from '../../domain/catchForm';
import { getDatePart, toLocalDateTime } from '../../domain/localTime';
import { parseLengthInput } from '../../domain/measurementInput';
import type { Spot } from '../../domain/spot';
import type { CatchFormControl } from '../../hooks/useCatchForm';
import { useKeyboardScroll } from '../../hooks/useKeyboardScroll';
import type { CatchEditorParams } from '../../navigation/routes';
import { Row } from '../common/Stack';
import { LegalCheck } from '../rules/LegalCheck';
import { BaitField } from './BaitField';
import { LocationField } from './LocationField';
import { MeasurementField } from './MeasurementField';
import { OutcomeField } from './OutcomeField';
import { SpeciesField } from './SpeciesField';
import { TimeField } from './TimeField';

function LiveLegalCheck({ control }: { control: CatchFormControl }) {
  const [speciesId, lengthInput, time, location] = useWatch({
    control,
    name: ['speciesId', 'lengthCm', 'time', 'location'],
  });
  return speciesId === '' ? null : (
    <LegalCheck
      speciesId={speciesId}
      lengthCm={parseLengthInput(lengthInput).value}
      date={getDatePart(toLocalDateTime(time))}
      jurisdiction={location.stateCode}
    />
  );
}

export interface CatchSuggestions {
  history: CatchHistoryEntry[];
  recentSpots: Spot[];
}

interface CatchFieldsProps extends CatchSuggestions {
  form: UseFormReturn<CatchFormInput, unknown, CatchFormOutput>;
  scrollRef: RefObject<ScrollView | null>;
  params: CatchEditorParams;
}

/** Each field subscribes to its own value, so the form's dirty and saving states skip them. */
export const CatchFields = memo(function CatchFields({
  form,
  scrollRef,
  history,
  recentSpots,
  params,
}: CatchFieldsProps) {
  const { control } = form;
  // The keypad would cover the legal check, which lies below the length.
  const lengthScroll = useKeyboardScroll(scrollRef);
  const baitScroll = useKeyboardScroll(scrollRef);

  function focusEmptyLength() {
    if (form.getValues('lengthCm') === '') {
      form.setFocus('lengthCm');
    }
  }

  // Both apply on mounting, so they are also keys: a preloaded editor gets its `params` later.
  const shouldPickSpecies = params.shouldPickSpecies ?? false;
  const shouldFocusLength = params.speciesId !== undefined;

  return (
    <>
      <SpeciesField
        key={String(shouldPickSpecies)}
        control={control}
        recentSpeciesIds={history.map(entry => entry.speciesId)}
        isPickerInitiallyOpen={shouldPickSpecies}
        onSelected={focusEmptyLength}
      />
      <Row gap="md" {...lengthScroll} style={styles.measurements}>
        <MeasurementField
          key={String(shouldFocusLength)}
          control={control}
          name="lengthCm"
          autoFocus={shouldFocusLength}
        />
        <MeasurementField control={control} name="weightG" />
      </Row>
      <LiveLegalCheck control={control} />
      <View {...baitScroll}>
        <BaitField control={control} history={history} />
      </View>
      <OutcomeField control={control} />
      <LocationField
        control={control}
        recentSpots={recentSpots}
        createdSpotId={params.createdSpotId}
      />
      <TimeField control={control} />
    </>
  );
});

const styles = StyleSheet.create({ measurements: { alignItems: 'flex-start' } });
