import { useState } from 'react';
import { Animated, Image, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { FITTED_ZOOM, MAX_ZOOM_SCALE, type Size } from '../../domain/imageZoom';
import { useImageZoom } from '../../hooks/useImageZoom';
import { useLocale } from '../../hooks/useLocale';
import { useColors } from '../../theme/themeContext';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { Row } from '../common/Stack';

const BUTTON_ZOOM_FACTOR = 2;

interface ZoomableImageProps {
  uri: string;
  label: string;
  size: Size;
  isIllustration?: boolean;
}

export function ZoomableImage({ uri, label, size, isIllustration }: ZoomableImageProps) {
  const { t } = useLocale();
  const colors = useColors();
  const [viewport, setViewport] = useState<Size>({ width: 0, height: 0 });
  const { gesture, transform, settledScale, zoomBy } = useImageZoom(size, viewport);
  const backgroundColor = isIllustration ? colors.illustrationBackground : colors.scrim;
  return (
    <>
      <GestureDetector gesture={gesture}>
        <View
          collapsable={false}
          onLayout={event => setViewport(event.nativeEvent.layout)}
          style={[styles.viewport, { backgroundColor }]}
        >
          <Animated.View
            accessible
            role="img"
            aria-label={label}
            pointerEvents="none"
            style={[StyleSheet.absoluteFill, { transform }]}
          >
            <Image source={{ uri }} resizeMode="contain" style={styles.image} />
          </Animated.View>
        </View>
      </GestureDetector>
      <Row style={styles.controls}>
        <AppText variant="secondary" style={styles.hint}>
          {t('species.viewer.hint')}
        </AppText>
        <IconButton
          variant="square"
          icon="magnify-minus-outline"
          label={t('species.viewer.zoomOut')}
          isDisabled={settledScale <= FITTED_ZOOM.scale}
          onPress={() => zoomBy(1 / BUTTON_ZOOM_FACTOR)}
        />
        <IconButton
          variant="square"
          icon="magnify-plus-outline"
          label={t('species.viewer.zoomIn')}
          isDisabled={settledScale >= MAX_ZOOM_SCALE}
          onPress={() => zoomBy(BUTTON_ZOOM_FACTOR)}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  image: { width: '100%', height: '100%' },
  controls: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  hint: { flex: 1 },
});
