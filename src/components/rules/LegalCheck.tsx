import type { LocalDate } from '../../domain/localTime';
import {
  hasCoastalWaters,
  toStateCode,
  type Jurisdiction,
  type StateCode,
} from '../../domain/region';
import { evaluateCatchRules } from '../../domain/speciesRule';
import { useLocale } from '../../hooks/useLocale';
import { useRuntime } from '../../hooks/useRuntime';
import { useGermanHomeState } from '../../hooks/useSettings';
import { formatInState, joinParts } from '../../i18n/phrases';
import { describeFinding, describeRule } from '../../i18n/rulePhrases';
import { AppText } from '../common/AppText';
import { Callout } from '../common/Callout';
import { Column, Row } from '../common/Stack';
import { CoastWarning } from './CoastWarning';
import { hasRuleCaveats, RuleCaveatBadges } from './RuleBadges';

interface CheckedCatch {
  speciesId: string;
  lengthCm: number | null;
  date: LocalDate;
}

function StateCheck({
  stateCode,
  caption,
  ...checked
}: CheckedCatch & { stateCode: StateCode; caption?: string }) {
  const locale = useLocale();
  const { catalog } = useRuntime();
  const rule = catalog.findRule(checked.speciesId, stateCode);
  const findings = evaluateCatchRules(rule, checked);
  const speciesName = catalog.getSpecies(checked.speciesId).name[locale.language];
  const title =
    joinParts(findings.map(finding => describeFinding(locale, finding))) ||
    locale.t(`rules.check.${hasCoastalWaters(stateCode) ? 'noInlandFinding' : 'noFinding'}`, {
      inState: formatInState(locale, stateCode),
    });
  return (
    <>
      {caption ? (
        <AppText variant="label" color="onSurfaceVariant">
          {caption}
        </AppText>
      ) : null}
      <Callout
        tone={findings.length > 0 ? 'warning' : 'neutral'}
        title={title}
        message={describeRule(locale, rule, speciesName, stateCode)}
      >
        {rule?.note && <AppText variant="label">{rule.note[locale.language]}</AppText>}
        {hasRuleCaveats(rule) && (
          <Row isWrapping>
            <RuleCaveatBadges rule={rule} />
          </Row>
        )}
      </Callout>
    </>
  );
}

/** Always checks the home state, after the state of the catch if that differs. */
export function LegalCheck({
  jurisdiction,
  ...checked
}: CheckedCatch & { jurisdiction: Jurisdiction | null }) {
  const { t } = useLocale();
  const homeState = useGermanHomeState();
  const isAway = jurisdiction !== null && jurisdiction !== homeState;
  const awayState = isAway ? toStateCode(jurisdiction) : null;
  return (
    <Column gap="sm">
      {jurisdiction === 'ABROAD' && (
        <Callout
          tone="info"
          icon="earth"
          title={t('rules.check.abroadTitle')}
          message={t('rules.check.abroadMessage')}
        />
      )}
      {jurisdiction === null && homeState === null && (
        <Callout
          tone="info"
          title={t('rules.check.noStateTitle')}
          message={t('rules.check.noStateMessage')}
        />
      )}
      {awayState && (
        <>
          <StateCheck
            {...checked}
            stateCode={awayState}
            caption={t('rules.check.catchState', { state: t(`regions.names.${awayState}`) })}
          />
          <CoastWarning stateCode={awayState} />
        </>
      )}
      {homeState && (
        <StateCheck
          {...checked}
          stateCode={homeState}
          caption={
            isAway
              ? t('rules.check.homeState', { state: t(`regions.names.${homeState}`) })
              : undefined
          }
        />
      )}
      {!isAway && <CoastWarning stateCode={homeState} />}
      <AppText variant="caption" color="warning">
        {t('rules.authorityNotice')}
      </AppText>
    </Column>
  );
}
