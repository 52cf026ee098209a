import { View } from 'react-native';
import type { LocalDate } from '../../domain/localTime';
import { STATE_CODES, type StateCode } from '../../domain/region';
import type { SpeciesRule } from '../../domain/speciesRule';
import { useToday } from '../../hooks/useClock';
import { useLocale } from '../../hooks/useLocale';
import { useRuntime } from '../../hooks/useRuntime';
import { formatSizeLimits } from '../../i18n/speciesPhrases';
import { createThemedStyles } from '../../theme/themeContext';
import { SPACING, TOUCH_TARGET } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Stack';
import { Touchable } from '../common/Touchable';
import { describeRuleSummary, RuleBadgeRow } from './RuleSummary';

function RuleCells({ rule, today }: { rule: SpeciesRule | null; today: LocalDate }) {
  const styles = useStyles();
  const locale = useLocale();
  return (
    <Column gap="xs" style={styles.ruleColumns}>
      {rule?.status === 'regulated' && (
        <Row style={styles.cells}>
          <AppText variant="secondary" color="onSurface" style={styles.seasonCell}>
            {rule.closedSeason ? locale.formatSeason(rule.closedSeason) : '–'}
          </AppText>
          <AppText variant="secondary" color="onSurface" style={styles.sizeCell}>
            {formatSizeLimits(locale, rule) ?? '–'}
          </AppText>
        </Row>
      )}
      <RuleBadgeRow rule={rule} today={today} />
    </Column>
  );
}

interface StateRuleTableProps {
  speciesId: string;
  selectedCode: StateCode | null;
  onSelect(stateCode: StateCode): void;
}

export function StateRuleTable({ speciesId, selectedCode, onSelect }: StateRuleTableProps) {
  const styles = useStyles();
  const locale = useLocale();
  const { t, language } = locale;
  const { catalog } = useRuntime();
  const today = useToday();
  return (
    <View role="radiogroup" aria-label={t('species.rule.allStates')}>
      <Row aria-hidden style={styles.heading}>
        <View style={styles.stateCell} />
        <Row style={[styles.ruleColumns, styles.headingCells]}>
          <AppText variant="overline" style={styles.shrinkingText}>
            {t('rules.closedSeason')}
          </AppText>
          <AppText variant="overline">{t('species.rule.size')}</AppText>
        </Row>
      </Row>
      {STATE_CODES.map(stateCode => {
        const rule = catalog.findRule(speciesId, stateCode);
        const name = t(`regions.names.${stateCode}`);
        const note = rule?.note?.[language];
        const isSelected = stateCode === selectedCode;
        return (
          <Touchable
            key={stateCode}
            role="radio"
            aria-checked={isSelected}
            aria-label={`${name}, ${describeRuleSummary(locale, { rule, today })}`}
            onPress={() => onSelect(stateCode)}
            style={styles.row}
          >
            <Row style={styles.cells}>
              <Row gap="xs" style={styles.stateCell}>
                <AppText
                  variant="label"
                  color={isSelected ? 'primaryText' : 'onSurface'}
                  style={styles.shrinkingText}
                >
                  {name}
                </AppText>
                {isSelected && <Icon name="check" size={16} color="primaryText" />}
              </Row>
              <RuleCells rule={rule} today={today} />
            </Row>
            {note && <AppText variant="caption">{note}</AppText>}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  heading: { paddingBottom: SPACING.sm },
  headingCells: { justifyContent: 'space-between', alignItems: 'flex-end' },
  row: {
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderTopWidth: 1,
    borderColor: colors.outline,
  },
  cells: { alignItems: 'flex-start' },
  stateCell: { flex: 2 },
  shrinkingText: { flexShrink: 1 },
  ruleColumns: { flex: 3 },
  seasonCell: { flex: 2 },
  sizeCell: { flex: 1.1, textAlign: 'right' },
}));
