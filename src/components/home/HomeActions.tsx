import { useWindowDimensions } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLocale } from '../../hooks/useLocale';
import { Button } from '../common/Button';
import { Row } from '../common/Stack';

/** Below this window width, divided by the font scale, the icons would wrap the labels. */
const MIN_WIDTH_FOR_ICONS = 280;

export function HomeActions() {
  const navigation = useAppNavigation();
  const { t } = useLocale();
  const { width, fontScale } = useWindowDimensions();
  const hasIcons = width / fontScale >= MIN_WIDTH_FOR_ICONS;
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
