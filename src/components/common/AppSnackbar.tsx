import { useDeferredValue } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { hideSnackbar, useSnackbarStore } from '../../stores/snackbarStore';
import { RADIUS } from '../../theme/tokens';
import { AppText } from './AppText';

const DURATION_MS = 3500;

export function AppSnackbar() {
  // The change that the message reports appears first.
  const { message, isVisible } = useDeferredValue(useSnackbarStore());
  return (
    <Snackbar
      visible={isVisible}
      duration={DURATION_MS}
      onDismiss={hideSnackbar}
      pointerEvents="none"
      wrapperStyle={styles.wrapper}
      style={styles.snackbar}
    >
      <AppText variant="bodyStrong" color="background">
        {message}
      </AppText>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  // Above the tab bar and the floating button.
  wrapper: { bottom: 132, paddingHorizontal: 8, pointerEvents: 'none' },
  snackbar: { borderRadius: RADIUS.control },
});
