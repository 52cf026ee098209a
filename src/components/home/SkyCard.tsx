import { memo } from 'react';
import { View } from 'react-native';
import { calculateDaylight } from '../../domain/daylight';
import { calculateMoonPhase } from '../../domain/moon';
import type { WeatherLocation } from '../../domain/weather';
import { useLocale } from '../../hooks/useLocale';
import { formatClockTime, formatLocationName, formatRemainingTime } from '../../i18n/homePhrases';
import { SKY_COLORS } from '../../theme/homeColors';
import { createThemedStyles } from '../../theme/themeContext';
import { RADIUS, SPACING, TOUCH_TARGET } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Stack';
import { Touchable } from '../common/Touchable';
import { Landscape } from './Landscape';
import { MoonDisc } from './MoonDisc';

interface SunEventProps {
  name: 'sunrise' | 'sunset';
  time: Date | null;
  twilightTime: Date | null;
}

function SunEvent({ name, time, twilightTime }: SunEventProps) {
  const styles = useStyles();
  const { t } = useLocale();
  const isSunset = name === 'sunset';
  return (
    <Column accessible isFlexible>
      <Row isWrapping style={[styles.sunTime, isSunset && styles.sunsetTime]}>
        <AppText variant="overline">{t(`home.sun.${name}`)}</AppText>
        <AppText variant="figure">{time ? formatClockTime(time) : '–'}</AppText>
      </Row>
      {twilightTime && (
        <AppText variant="caption" style={isSunset && styles.rightAligned}>
          {t(isSunset ? 'home.sun.dusk' : 'home.sun.dawn', { time: formatClockTime(twilightTime) })}
        </AppText>
      )}
    </Column>
  );
}

const MoonSummary = memo(function MoonSummary({ nowMs }: { nowMs: number }) {
  const { t, formatPercent } = useLocale();
  const phase = calculateMoonPhase(nowMs);
  return (
    <Row accessible>
      <MoonDisc phase={phase} />
      <Column>
        <AppText variant="label" color="onOverlay">
          {t(`home.moon.phases.${phase.name}`)}
        </AppText>
        <AppText variant="caption" color="onOverlay">
          {t('home.moon.illuminated', { percent: formatPercent(phase.illuminatedFraction) })}
        </AppText>
      </Column>
    </Row>
  );
});

interface SkyCardProps {
  nowMs: number;
  location: WeatherLocation;
  onPressLocation(): void;
}

/** Sun and moon, both computed on the device. */
export function SkyCard({ nowMs, location, onPressLocation }: SkyCardProps) {
  const styles = useStyles();
  const locale = useLocale();
  const { t } = locale;
  const { nextEvent, ...daylight } = calculateDaylight(nowMs, location);
  const locationName = formatLocationName(locale, location, location);
  return (
    <Card style={styles.card}>
      <View style={{ backgroundColor: SKY_COLORS[daylight.skyPhase].zenith }}>
        <Row isWrapping style={styles.summary}>
          {nextEvent && (
            <Column accessible>
              <AppText variant="heading" color="onOverlay">
                {formatRemainingTime(locale, nextEvent.remainingMs)}
              </AppText>
              <AppText variant="secondary" color="onOverlay">
                {t(`home.sun.until.${nextEvent.name}`)}
              </AppText>
            </Column>
          )}
          <MoonSummary nowMs={nowMs} />
        </Row>
        <Landscape skyPhase={daylight.skyPhase} dayFraction={daylight.dayFraction} />
        <Touchable
          aria-label={t('home.location.open', { name: locationName })}
          onPress={() => onPressLocation()}
          style={styles.locationButton}
        >
          <Row gap="xs" style={styles.locationLabel}>
            <Icon name="map-marker-outline" size={16} color="onOverlay" />
            <AppText variant="label" color="onOverlay" maxFontSizeMultiplier={1.3}>
              {locationName}
            </AppText>
            <Icon name="chevron-down" size={16} color="onOverlay" />
          </Row>
        </Touchable>
      </View>
      <Row style={styles.sunEvents}>
        <SunEvent name="sunrise" time={daylight.sunrise} twilightTime={daylight.dawn} />
        <SunEvent name="sunset" time={daylight.sunset} twilightTime={daylight.dusk} />
      </Row>
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  summary: {
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.lg - 2,
    paddingTop: SPACING.md,
  },
  locationButton: {
    position: 'absolute',
    bottom: 0,
    alignSelf: 'center',
    minHeight: TOUCH_TARGET,
    justifyContent: 'flex-end',
    paddingBottom: SPACING.sm - 2,
  },
  locationLabel: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.overlay,
  },
  sunEvents: {
    alignItems: 'flex-start',
    paddingHorizontal: SPACING.lg - 2,
    paddingVertical: SPACING.sm + 2,
  },
  sunTime: { rowGap: 0, alignItems: 'baseline' },
  sunsetTime: { justifyContent: 'flex-end' },
  rightAligned: { textAlign: 'right' },
}));
