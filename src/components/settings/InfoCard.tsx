import { StyleSheet } from 'react-native';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon, type IconName } from '../common/Icon';
import { Column } from '../common/Stack';

interface InfoCardProps {
  icon: IconName;
  title: string;
  message: string;
}

export function InfoCard({ icon, title, message }: InfoCardProps) {
  return (
    <Card style={styles.card}>
      <Icon name={icon} color="primaryText" />
      <Column gap="xs" isFlexible>
        <AppText role="heading" variant="bodyStrong">
          {title}
        </AppText>
        <AppText color="onSurfaceVariant">{message}</AppText>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexDirection: 'row' } });
