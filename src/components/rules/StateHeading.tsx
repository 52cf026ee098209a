import { StyleSheet } from 'react-native';
import { STATE_CODES, type StateCode } from '../../domain/region';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { RegionPicker } from '../common/RegionPicker';
import { Row } from '../common/Stack';

interface StateHeadingProps {
  title: string;
  stateCode: StateCode | null;
  onChangeState(stateCode: StateCode): void;
}

/** A section title with the switcher of the state whose rules are shown below it. */
export function StateHeading({ title, stateCode, onChangeState }: StateHeadingProps) {
  return (
    <Row isWrapping style={styles.row}>
      <AppText role="heading" variant="overline">
        {title}
      </AppText>
      <RegionPicker codes={STATE_CODES} value={stateCode} onChange={onChangeState} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'space-between', rowGap: 0, marginVertical: -SPACING.xs },
});
