import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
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
  /** The lines below the title. */
  children?: ReactNode;
  figures?: ComponentProps<typeof FigureStrip>['figures'];
}

export function ScoreCard({
  gauge,
  overline,
  title,
  titleColor,
  children,
  figures,
}: ScoreCardProps) {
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
          {children}
        </Column>
      </Row>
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
