import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/common/EmptyState';
import { RegionPicker } from '../../components/common/RegionPicker';
import { Screen } from '../../components/common/Screen';
import { TabHeader } from '../../components/common/ScreenHeader';
import { ExamDashboard } from '../../components/exam/ExamDashboard';
import { SpeciesMedallion } from '../../components/species/SpeciesPicture';
import { STATE_CODES } from '../../domain/region';
import { useExamState } from '../../hooks/useExam';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useLocale } from '../../hooks/useLocale';
import { useGermanHomeState, useUpdateSettings } from '../../hooks/useSettings';
import { SPACING } from '../../theme/tokens';

export function ExamHomeScreen() {
  const { t } = useLocale();
  const stateCode = useExamState();
  const homeState = useGermanHomeState();
  const updateSettings = useUpdateSettings();
  const isCompact = useIsCompactLayout();

  const statePicker = (
    <View style={stateCode ? styles.headerPicker : styles.centeredPicker}>
      <RegionPicker
        label={t('exam.stateLabel')}
        codes={STATE_CODES}
        value={stateCode}
        onChange={code => updateSettings({ examState: code === homeState ? null : code })}
      />
    </View>
  );

  return (
    <Screen
      header={<TabHeader title={t('exam.title')} actions={stateCode && statePicker} />}
      notice={t('exam.notice')}
      footer={!stateCode && statePicker}
    >
      {stateCode ? (
        <ExamDashboard key={stateCode} stateCode={stateCode} />
      ) : (
        <EmptyState
          picture={!isCompact && <SpeciesMedallion speciesId="grayling" />}
          title={t('exam.chooseState.title')}
          message={t('exam.chooseState.message')}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  headerPicker: { flexShrink: 1, marginRight: SPACING.sm },
  centeredPicker: { alignSelf: 'center' },
});
