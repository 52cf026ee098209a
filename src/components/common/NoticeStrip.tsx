import { View } from 'react-native';
import { createThemedStyles } from '../../theme/themeContext';
import { SPACING } from '../../theme/tokens';
import { AppText } from './AppText';

export function NoticeStrip({ message }: { message: string }) {
  const styles = useStyles();
  return (
    <View style={styles.strip}>
      <AppText variant="caption" color="warning" isCentered>
        {message}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  strip: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    backgroundColor: colors.surfaceVariant,
  },
}));
