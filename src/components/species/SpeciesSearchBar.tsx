import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLocale } from '../../hooks/useLocale';
import { SPACING } from '../../theme/tokens';
import { IconButton } from '../common/IconButton';
import { Column, Row } from '../common/Stack';
import { SearchField } from '../common/TextField';

interface SpeciesSearchBarProps {
  query: string;
  onChangeQuery(query: string): void;
}

export function SpeciesSearchBar({ query, onChangeQuery }: SpeciesSearchBarProps) {
  const navigation = useAppNavigation();
  const { t } = useLocale();
  return (
    <Row style={styles.bar}>
      <Column isFlexible>
        <SearchField label={t('species.search')} value={query} onChangeText={onChangeQuery} />
      </Column>
      <IconButton
        variant="square"
        icon="line-scan"
        label={t('common.scan')}
        onPress={() => navigation.navigate('Scanner')}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
});
