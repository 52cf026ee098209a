import type { Spot } from '../../domain/spot';
import { useLocale } from '../../hooks/useLocale';
import { useModal } from '../../hooks/useModal';
import { useDeleteSpot } from '../../hooks/useSpots';
import { showSnackbar } from '../../stores/snackbarStore';
import { Button } from '../common/Button';
import { ConfirmDialog } from '../common/ConfirmDialog';

export function DeleteSpotButton({ spot, onDeleted }: { spot: Spot; onDeleted(): void }) {
  const { t } = useLocale();
  const dialog = useModal();
  const deletion = useDeleteSpot();

  function deleteSpot() {
    deletion.run(spot.id, {
      onSuccess() {
        showSnackbar(t('map.deletion.done'));
        onDeleted();
      },
      onError: () => showSnackbar(t('common.actionFailed')),
    });
  }

  return (
    <>
      <Button
        variant="danger"
        icon="trash-can-outline"
        label={t('map.deletion.action')}
        onPress={dialog.open}
      />
      <ConfirmDialog
        {...dialog.modalProps}
        title={t('map.deletion.title')}
        message={t('map.deletion.message', { name: spot.name })}
        confirmLabel={t('common.delete')}
        onConfirm={deleteSpot}
      />
    </>
  );
}
