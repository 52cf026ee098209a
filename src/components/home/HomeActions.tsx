import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useLocale } from '../../hooks/useLocale';
import { Button } from '../common/Button';
import { Row } from '../common/Stack';

export function HomeActions() {
  const navigation = useAppNavigation();
  const { t } = useLocale();
  const hasIcons = !useIsCompactLayout();
  return (
    <Row>
      <Button
        variant="primary"
        isFlexible
        icon={hasIcons ? 'plus' : undefined}
        label={t('catches.newCatch')}
        onPress={() => navigation.navigate('CatchEditor')}
      />
      <Button
        isFlexible
        icon={hasIcons ? 'line-scan' : undefined}
        label={t('common.scan')}
        onPress={() => navigation.navigate('Scanner')}
      />
    </Row>
  );
}
