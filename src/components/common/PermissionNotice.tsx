import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../hooks/useLocale';
import { usePermission } from '../../hooks/usePermission';
import { useRuntime } from '../../hooks/useRuntime';
import type { PermissionKind } from '../../platform/system';
import { SPACING } from '../../theme/tokens';
import { Button } from './Button';
import { Callout } from './Callout';

/** Asks again while the system still prompts, and opens the system settings after that. */
export function PermissionButton({ kind }: { kind: PermissionKind }) {
  const { permissions } = useRuntime();
  const { t } = useLocale();
  const { status, request } = usePermission(kind);
  return status === 'blocked' ? (
    <Button
      label={t('common.permission.openSettings')}
      onPress={() => permissions.openSettings()}
    />
  ) : (
    <Button label={t('common.permission.allow')} onPress={request} />
  );
}

/** Explains how to enable a denied permission, and disappears once it is granted. */
export function PermissionNotice({ kind }: { kind: PermissionKind }) {
  const { t } = useLocale();
  const { status } = usePermission(kind);
  return status === 'granted' ? null : (
    <Callout
      tone="info"
      title={t(`common.permission.${kind}.title`)}
      message={t(`common.permission.${kind}.message`)}
    >
      <View style={styles.action}>
        <PermissionButton kind={kind} />
      </View>
    </Callout>
  );
}

const styles = StyleSheet.create({ action: { marginTop: SPACING.sm } });
