import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { ProgressBar } from '../common/ProgressBar';
import { Column, Row } from '../common/Stack';

interface AreaBarProps {
  name: string;
  value: string;
  fraction: number;
  color: ColorName;
  children?: ReactNode;
}

export function AreaBar({ name, value, fraction, color, children }: AreaBarProps) {
  return (
    <Column gap="sm" style={styles.area}>
      <Row isWrapping style={styles.labels}>
        <AppText variant="bodyStrong" style={styles.name}>
          {name}
        </AppText>
        <AppText variant="secondary" style={styles.value}>
          {value}
        </AppText>
      </Row>
      <ProgressBar fraction={fraction} label={name} color={color} />
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  area: { paddingVertical: SPACING.md },
  labels: { alignItems: 'flex-end', rowGap: 0 },
  name: { flexGrow: 1, flexBasis: '55%' },
  value: { fontVariant: ['tabular-nums'] },
});
