import { useRef, type ReactNode } from 'react';
import type { FieldErrors } from 'react-hook-form';
import type { ScrollView } from 'react-native';
import type { Spot } from '../../domain/spot';
import type { SpotFormInput, SpotFormOutput } from '../../domain/spotForm';
import type { Water } from '../../domain/water';
import { useAppNavigation, useTabLinks } from '../../hooks/useAppNavigation';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useLocale } from '../../hooks/useLocale';
import { useSpotForm } from '../../hooks/useSpotForm';
import { showSnackbar } from '../../stores/snackbarStore';
import { Button } from '../common/Button';
import { DiscardDialog } from '../common/ConfirmDialog';
import { SaveErrorNotice } from '../common/SaveErrorNotice';
import { Screen, ScrollContent } from '../common/Screen';
import { DeleteSpotButton } from './DeleteSpotButton';
import { SpotFields } from './SpotFields';

interface SpotFormProps {
  header: ReactNode;
  defaultValues: SpotFormInput;
  original: Spot | null;
  waters: Water[];
  isForCatch: boolean;
}

export function SpotForm({ header, defaultValues, original, waters, isForCatch }: SpotFormProps) {
  const navigation = useAppNavigation();
  const { openMap } = useTabLinks();
  const { t } = useLocale();
  const { form, saving } = useSpotForm(defaultValues, original);
  const leaveGuard = useLeaveGuard(form.formState.isDirty);
  const scrollRef = useRef<ScrollView>(null);

  function save(values: SpotFormOutput) {
    saving.run(values, {
      onSuccess(spot) {
        showSnackbar(t('map.editor.saved'));
        leaveGuard.release();
        if (isForCatch) {
          navigation.popTo('CatchEditor', { createdSpotId: spot.id }, { merge: true });
        } else {
          openMap({ spotId: spot.id });
        }
      },
    });
  }

  /** An invalid text field scrolls into view by taking the focus; the position cannot. */
  function revealError(errors: FieldErrors<SpotFormInput>) {
    if (errors.location) {
      scrollRef.current?.scrollTo({ y: 0 });
    }
  }

  function leaveAfterDeletion() {
    leaveGuard.release();
    navigation.goBack();
  }

  return (
    <Screen
      header={header}
      footer={
        <>
          {saving.error && <SaveErrorNotice />}
          <Button
            variant="primary"
            label={t('common.save')}
            isBusy={saving.isPending}
            onPress={() => form.handleSubmit(save, revealError)()}
          />
        </>
      }
    >
      <ScrollContent ref={scrollRef}>
        <SpotFields control={form.control} waters={waters} scrollRef={scrollRef} />
        {original && <DeleteSpotButton spot={original} onDeleted={leaveAfterDeletion} />}
      </ScrollContent>
      <DiscardDialog {...leaveGuard.dialogProps} />
    </Screen>
  );
}
