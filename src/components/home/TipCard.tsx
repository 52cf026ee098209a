import { StyleSheet } from 'react-native';
import type { TipId } from '../../domain/tipRules';
import { useLocale } from '../../hooks/useLocale';
import type { Tips } from '../../services/loadTips';
import { AppText } from '../common/AppText';
import { Card, Divider } from '../common/Card';
import { Icon, type IconName } from '../common/Icon';
import { Column, Row } from '../common/Stack';

function TipRow({ icon, title, tipId }: { icon: IconName; title: string; tipId: TipId }) {
  const { t } = useLocale();
  return (
    <Row gap="md" style={styles.row}>
      <Icon name={icon} color="primaryText" />
      <Column isFlexible>
        <AppText role="heading" variant="bodyStrong">
          {title}
        </AppText>
        <AppText variant="secondary">{t(`home.tips.${tipId}`)}</AppText>
      </Column>
    </Row>
  );
}

export function TipCard({ tips, hasEntry }: { tips: Tips; hasEntry: boolean }) {
  const { t } = useLocale();
  return (
    <Card>
      <TipRow icon="lightbulb-on-outline" title={t('home.tip.title')} tipId={tips.dailyTipId} />
      {hasEntry && tips.entryTipId && (
        <>
          <Divider />
          <TipRow icon="tune-variant" title={t('home.tip.forEntry')} tipId={tips.entryTipId} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'flex-start' } });
