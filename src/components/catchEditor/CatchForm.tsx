import { useRef } from 'react';
import type { FieldErrors } from 'react-hook-form';
import type { ScrollView } from 'react-native';
import type { Catch } from '../../domain/catch';
import type { CatchFormInput, CatchFormOutput } from '../../domain/catchForm';
import type { Jurisdiction } from '../../domain/region';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCatchForm } from '../../hooks/useCatchForm';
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
import { CatchFields, type CatchSuggestions } from './CatchFields';
import { CurrentStateDefault } from './CurrentStateDefault';
import { PhotoField } from './PhotoField';

interface CatchFormProps extends CatchSuggestions {
  defaultValues: CatchFormInput;
  original: Catch | null;
  /** The state in `defaultValues` is only `tripJurisdiction` or the home state. */
  isStateAssumed: boolean;
  tripJurisdiction: Jurisdiction | null;
  params: CatchEditorParams;
  /** The other props are still those of the preloaded, empty editor. */
  isLoading: boolean;
}

export function CatchForm({
  defaultValues,
  original,
  isStateAssumed,
  tripJurisdiction,
  params,
  isLoading,
  ...suggestions
}: CatchFormProps) {
  const navigation = useAppNavigation();
  const { t } = useLocale();
  const { form, saving } = useCatchForm(defaultValues, original);
  const photoImport = usePhotoImport();
  const leaveGuard = useLeaveGuard(form.formState.isDirty || params.photo !== undefined);
  const scrollRef = useRef<ScrollView>(null);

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

  return (
    <Screen
      header={
        <StackHeader
          exit="close"
          title={t(params.catchId ? 'catches.editCatch' : 'catches.newCatch')}
        />
      }
      footer={
        <>
          {saving.error && <SaveErrorNotice />}
          <Button
            variant="primary"
            label={t('common.save')}
            isBusy={saving.isPending}
            isDisabled={isLoading || photoImport.isPending}
            onPress={() => form.handleSubmit(save, revealError)()}
          />
        </>
      }
    >
      <ScrollContent ref={scrollRef}>
        <PhotoField control={form.control} photoImport={photoImport} />
        <CatchFields {...suggestions} form={form} scrollRef={scrollRef} params={params} />
      </ScrollContent>
      {isStateAssumed && <CurrentStateDefault form={form} tripJurisdiction={tripJurisdiction} />}
      <DiscardDialog {...leaveGuard.dialogProps} />
    </Screen>
  );
}
