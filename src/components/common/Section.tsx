import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING, TOUCH_TARGET } from '../../theme/tokens';
import { AppText } from './AppText';
import { Column, Row } from './Stack';
import { Touchable } from './Touchable';

interface SectionProps {
  title: string;
  action?: { label: string; accessibilityLabel?: string; onPress(): void };
  children?: ReactNode;
}

export function Section({ title, action, children }: SectionProps) {
  const heading = (
    <AppText role="heading" variant="overline" style={action && styles.title}>
      {title}
    </AppText>
  );
  return (
    <Column gap="sm" style={styles.section}>
      {action ? (
        <Row>
          {heading}
          <Touchable
            aria-label={action.accessibilityLabel}
            onPress={() => action.onPress()}
            style={styles.action}
          >
            <AppText variant="overline" color="primaryText">
              {action.label}
            </AppText>
          </Touchable>
        </Row>
      ) : (
        heading
      )}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: SPACING.sm },
  title: { flex: 1 },
  action: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    marginVertical: -SPACING.lg,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
