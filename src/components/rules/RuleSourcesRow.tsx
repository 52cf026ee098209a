import type { SpeciesRule } from '../../domain/speciesRule';
import { useLocale } from '../../hooks/useLocale';
import { useModal } from '../../hooks/useModal';
import { useRuleSources } from '../../hooks/useRules';
import { joinParts } from '../../i18n/phrases';
import { formatLawDate } from '../../i18n/speciesPhrases';
import { Callout } from '../common/Callout';
import { ListCard, ListRow } from '../common/ListRow';
import { QueryFallback } from '../common/QueryFallback';
import { ScrollContent } from '../common/Screen';
import { Sheet } from '../common/Sheet';

/** Names the first source and opens a sheet with all of them. */
export function RuleSourcesRow({ rule }: { rule: SpeciesRule }) {
  const locale = useLocale();
  const { t } = locale;
  const query = useRuleSources(rule);
  const sheet = useModal();
  const [firstSource, ...otherSources] = query.data ?? [];
  const isWellSupported = rule.confidence === 'statute' || rule.confidence === 'corroborated';
  return (
    <>
      <ListRow
        icon="scale-balance"
        title={t('species.rule.sources')}
        subtitle={joinParts([
          firstSource?.title,
          firstSource && formatLawDate(locale, firstSource),
          otherSources.length > 0 && t('species.rule.moreSources', { total: otherSources.length }),
        ])}
        onPress={sheet.open}
      />
      <Sheet title={t('species.rule.sources')} {...sheet.modalProps}>
        <ScrollContent>
          <Callout
            tone={isWellSupported ? 'neutral' : 'warning'}
            title={t(`species.rule.confidence.${rule.confidence}`)}
            message={t('rules.authorityNotice')}
          />
          {query.data ? (
            <ListCard>
              {query.data.map(source => (
                <ListRow
                  key={source.id}
                  title={source.title}
                  subtitle={`${t(`species.rule.sourceKinds.${source.kind}`)}\n${formatLawDate(locale, source)}`}
                />
              ))}
            </ListCard>
          ) : (
            <QueryFallback query={query} />
          )}
        </ScrollContent>
      </Sheet>
    </>
  );
}
