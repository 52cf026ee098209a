import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLocale } from '../../hooks/useLocale';
import { Button } from '../common/Button';
import { Callout } from '../common/Callout';

export function EmptyLogNotice() {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  return (
    <>
      <Callout tone="info" title={t('exports.emptyLog')} message={t('exports.emptyLogMessage')} />
      <Button
        icon="plus"
        label={t('catches.newCatch')}
        onPress={() => navigation.navigate('CatchEditor')}
      />
    </>
  );
}
