import { useState } from 'react';
import { Button } from '../../components/common/Button';
import { Callout } from '../../components/common/Callout';
import { ConfirmDialog } from '../../components/common/ConfirmDialog';
import { QueryFallback } from '../../components/common/QueryFallback';
import { Screen, ScrollContent } from '../../components/common/Screen';
import { StackHeader } from '../../components/common/ScreenHeader';
import { CatalogPreviewView } from '../../components/exam/CatalogPreviewView';
import { CatalogStatusView } from '../../components/exam/CatalogStatusView';
import { CatalogError } from '../../domain/exam/catalogError';
import { useCatalogActions, useCatalogStatus } from '../../hooks/useExam';
import { useLocale } from '../../hooks/useLocale';
import { useModal } from '../../hooks/useModal';
import type { ScreenProps } from '../../navigation/routes';
import type { CatalogPreview } from '../../services/exam/catalogImport';
import { showSnackbar } from '../../stores/snackbarStore';

export function QuestionCatalogScreen({ navigation, route }: ScreenProps<'QuestionCatalog'>) {
  const { t, formatNumber } = useLocale();
  const { stateCode } = route.params;
  const statusQuery = useCatalogStatus(stateCode);
  const { previewAction, importAction, removeAction } = useCatalogActions();
  const [preview, setPreview] = useState<CatalogPreview | null>(null);
  const removeDialog = useModal();
  const status = statusQuery.data;
  const hasImportedCatalog = Boolean(status?.importedCatalog);
  const questionCount = preview?.questions.length ?? 0;
  const readError = previewAction.error;
  const reportFailure = () => showSnackbar(t('common.actionFailed'));

  function chooseFile() {
    previewAction.run(stateCode, {
      onSuccess: pickedPreview => pickedPreview && setPreview(pickedPreview),
      onError: () => setPreview(null),
    });
  }

  function confirmImport(confirmedPreview: CatalogPreview) {
    importAction.run(confirmedPreview, {
      onSuccess() {
        showSnackbar(t('exam.catalog.imported'));
        navigation.goBack();
      },
      onError: reportFailure,
    });
  }

  function removeCatalog() {
    removeAction.run(stateCode, {
      onSuccess: () => showSnackbar(t('exam.catalog.removed')),
      onError: reportFailure,
    });
  }

  const chooseLabel = t(hasImportedCatalog ? 'exam.catalog.replace' : 'exam.catalog.choose');
  const footer = status && (
    <>
      <Button
        variant={questionCount > 0 ? 'text' : 'primary'}
        label={preview ? t('exam.catalog.chooseOther') : chooseLabel}
        isBusy={previewAction.isPending}
        onPress={chooseFile}
      />
      {preview && questionCount > 0 && (
        <Button
          variant="primary"
          label={t('exam.catalog.confirm', {
            count: questionCount,
            number: formatNumber(questionCount),
          })}
          isBusy={importAction.isPending}
          onPress={() => confirmImport(preview)}
        />
      )}
    </>
  );

  return (
    <Screen header={<StackHeader title={t('exam.catalog.title')} />} footer={footer}>
      {status ? (
        // The key scrolls a new preview or error to the top.
        <ScrollContent key={readError?.message ?? preview?.fileName}>
          {readError && (
            <Callout
              tone="error"
              title={t('exam.catalog.errorTitle')}
              message={
                readError instanceof CatalogError
                  ? t(`exam.catalog.errors.${readError.code}`, { detail: readError.detail })
                  : t('exam.catalog.errors.unreadable')
              }
            />
          )}
          {preview ? (
            <CatalogPreviewView preview={preview} isReplacing={hasImportedCatalog} />
          ) : (
            <CatalogStatusView stateCode={stateCode} status={status} onRemove={removeDialog.open} />
          )}
        </ScrollContent>
      ) : (
        <QueryFallback query={statusQuery} />
      )}
      <ConfirmDialog
        {...removeDialog.modalProps}
        title={t('exam.catalog.removeTitle')}
        message={t('exam.catalog.removeMessage')}
        confirmLabel={t('exam.catalog.removeConfirm')}
        onConfirm={removeCatalog}
      />
    </Screen>
  );
}
