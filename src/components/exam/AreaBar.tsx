import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { ProgressBar } from '../common/ProgressBar';
import { Column, Row } from '../common/Stack';

interface AreaBarProps {
  name: string;
  value: string;
  fraction: number;
  color: ColorName;
  /** Marks an area that opens on a tap. */
  hasChevron?: boolean;
  children?: ReactNode;
}

export function AreaBar({ name, value, fraction, color, hasChevron, children }: AreaBarProps) {
  return (
    <Column gap="sm" style={[styles.area, hasChevron && styles.areaWithChevron]}>
      <Row isWrapping style={styles.labels}>
        <AppText variant="bodyStrong" style={styles.name}>
          {name}
        </AppText>
        <AppText variant="secondary" style={styles.value}>
          {value}
        </AppText>
      </Row>
      <Row gap="xs">
        <ProgressBar fraction={fraction} label={name} color={color} style={styles.bar} />
        {hasChevron && <Icon name="chevron-right" size={22} color="onSurfaceMuted" />}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  area: { paddingVertical: SPACING.md },
  // The chevron is taller than the bar and supplies the space around it.
  areaWithChevron: { gap: 0, paddingBottom: SPACING.xs },
  labels: { alignItems: 'flex-end', rowGap: 0 },
  name: { flexGrow: 1, flexBasis: '55%' },
  bar: { flex: 1 },
  value: { fontVariant: ['tabular-nums'] },
});
