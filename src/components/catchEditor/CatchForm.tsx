import { useRef } from 'react';
import { useWatch, type FieldErrors } from 'react-hook-form';
import { StyleSheet, View, type ScrollView } from 'react-native';
import type { Catch } from '../../domain/catch';
import type { CatchFormInput, CatchFormOutput } from '../../domain/catchForm';
import { getDatePart, toLocalDateTime } from '../../domain/localTime';
import { parseLengthInput } from '../../domain/measurementInput';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCatchForm, type CatchFormControl } from '../../hooks/useCatchForm';
import { useKeyboardScroll } from '../../hooks/useKeyboardScroll';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useLocale } from '../../hooks/useLocale';
import { usePhotoImport } from '../../hooks/usePhotoImport';
import type { CatchEditorParams } from '../../navigation/routes';
import { showSnackbar } from '../../stores/snackbarStore';
import { Button } from '../common/Button';
import { DiscardDialog } from '../common/ConfirmDialog';
import { SaveErrorNotice } from '../common/SaveErrorNotice';
import { Screen, ScrollContent } from '../common/Screen';
import { StackHeader } from '../common/ScreenHeader';
import { Row } from '../common/Stack';
import { LegalCheck } from '../rules/LegalCheck';
import { BaitField } from './BaitField';
import { LocationField } from './LocationField';
import { MeasurementField } from './MeasurementField';
import { OutcomeField } from './OutcomeField';
import { PhotoField } from './PhotoField';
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

interface CatchFormProps {
  defaultValues: CatchFormInput;
  original: Catch | null;
  history: Pick<Catch, 'speciesId' | 'bait'>[];
  params: CatchEditorParams;
}

export function CatchForm({ defaultValues, original, history, params }: CatchFormProps) {
  const navigation = useAppNavigation();
  const { t } = useLocale();
  const { form, saving } = useCatchForm(defaultValues, original);
  const { control } = form;
  const photoImport = usePhotoImport();
  const leaveGuard = useLeaveGuard(form.formState.isDirty || params.photo !== undefined);
  const scrollRef = useRef<ScrollView>(null);
  // The keypad would cover the legal check, which lies below the length.
  const lengthScroll = useKeyboardScroll(scrollRef);
  const baitScroll = useKeyboardScroll(scrollRef);

  function save(values: CatchFormOutput) {
    // The scanner's confidence belongs to the species that it suggested.
    const scannerConfidence =
      values.speciesId === defaultValues.speciesId ? values.scannerConfidence : null;
    saving.run(
      { ...values, scannerConfidence },
      {
        onSuccess() {
          showSnackbar(t('catches.saved'));
          leaveGuard.release();
          navigation.goBack();
        },
      },
    );
  }

  /** An invalid text field scrolls into view by taking the focus; the others cannot. */
  function revealError(errors: FieldErrors<CatchFormInput>) {
    if (errors.speciesId) {
      scrollRef.current?.scrollTo({ y: 0 });
    } else if (errors.time) {
      scrollRef.current?.scrollToEnd();
    }
  }

  function focusEmptyLength() {
    if (form.getValues('lengthCm') === '') {
      form.setFocus('lengthCm');
    }
  }

  return (
    <Screen
      header={
        <StackHeader exit="close" title={t(original ? 'catches.editCatch' : 'catches.newCatch')} />
      }
      footer={
        <>
          {saving.error && <SaveErrorNotice />}
          <Button
            variant="primary"
            label={t('common.save')}
            isBusy={saving.isPending}
            isDisabled={photoImport.isPending}
            onPress={() => form.handleSubmit(save, revealError)()}
          />
        </>
      }
    >
      <ScrollContent ref={scrollRef}>
        <PhotoField control={control} photoImport={photoImport} />
        <SpeciesField
          control={control}
          recentSpeciesIds={history.map(entry => entry.speciesId)}
          isPickerInitiallyOpen={params.shouldPickSpecies ?? false}
          onSelected={focusEmptyLength}
        />
        <Row gap="md" {...lengthScroll} style={styles.measurements}>
          <MeasurementField
            control={control}
            name="lengthCm"
            autoFocus={params.speciesId !== undefined}
          />
          <MeasurementField control={control} name="weightG" />
        </Row>
        <LiveLegalCheck control={control} />
        <View {...baitScroll}>
          <BaitField control={control} history={history} />
        </View>
        <OutcomeField control={control} />
        <LocationField control={control} createdSpotId={params.createdSpotId} />
        <TimeField control={control} />
      </ScrollContent>
      <DiscardDialog {...leaveGuard.dialogProps} />
    </Screen>
  );
}

const styles = StyleSheet.create({ measurements: { alignItems: 'flex-start' } });
