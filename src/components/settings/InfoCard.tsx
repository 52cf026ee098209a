import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon, type IconName } from '../common/Icon';
import { Row } from '../common/Stack';

interface InfoCardProps {
  icon: IconName;
  title: string;
  message: string;
}

export function InfoCard({ icon, title, message }: InfoCardProps) {
  return (
    <Card style={styles.card}>
      <Row>
        <Icon name={icon} color="primaryText" />
        <AppText role="heading" variant="bodyStrong" style={styles.title}>
          {title}
        </AppText>
      </Row>
      <AppText color="onSurfaceVariant">{message}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.xs }, title: { flex: 1 } });
