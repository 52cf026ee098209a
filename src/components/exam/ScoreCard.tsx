import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import type { ColorName } from '../../theme/colors';
import { AppText } from '../common/AppText';
import { Card, Divider } from '../common/Card';
import { FigureStrip } from '../common/FigureStrip';
import { Gauge } from '../common/Gauge';
import { Column, Row } from '../common/Stack';

interface ScoreCardProps {
  gauge: ComponentProps<typeof Gauge>;
  overline: string;
  title: string;
  titleColor?: ColorName;
  /** Follows the title, or takes the card's full width in the compact layout. */
  message?: string;
  figures?: ComponentProps<typeof FigureStrip>['figures'];
}

export function ScoreCard({
  gauge,
  overline,
  title,
  titleColor,
  message,
  figures,
}: ScoreCardProps) {
  const isCompact = useIsCompactLayout();
  const messageText = message ? <AppText variant="secondary">{message}</AppText> : null;
  return (
    <Card>
      <Row gap="lg">
        <Gauge color="success" {...gauge} />
        <Column isFlexible style={styles.text}>
          <AppText variant="overline" maxFontSizeMultiplier={1.15}>
            {overline}
          </AppText>
          <AppText role="heading" variant="heading" color={titleColor}>
            {title}
          </AppText>
          {!isCompact && messageText}
        </Column>
      </Row>
      {isCompact && messageText}
      {figures && (
        <>
          <Divider />
          <FigureStrip figures={figures} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ text: { gap: 2 } });
