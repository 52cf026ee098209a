import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import { useController, useForm, type Control, type FieldErrors } from 'react-hook-form';
import { View, type ScrollView } from 'react-native';
import { conditionsSchema, type Conditions } from '../../domain/conditions';
import { useSetConditionsEntry } from '../../hooks/useConditions';
import { useLocale } from '../../hooks/useLocale';
import { createThemedStyles } from '../../theme/themeContext';
import { RADIUS, SPACING, TOUCH_TARGET } from '../../theme/tokens';
import type { ModalProps } from '../common/AppModal';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { SaveErrorNotice } from '../common/SaveErrorNotice';
import { ScrollContent } from '../common/Screen';
import { Section } from '../common/Section';
import { Sheet } from '../common/Sheet';
import { Row } from '../common/Stack';
import { FieldError } from '../common/TextField';
import { Touchable } from '../common/Touchable';
import { CONDITION_ICONS } from './conditionIcons';

function ConditionField({
  name,
  control,
}: {
  name: keyof Conditions;
  control: Control<Conditions>;
}) {
  const styles = useStyles();
  const { t } = useLocale();
  const { field, fieldState } = useController({ name, control });
  const title = t(`home.entry.questions.${name}`);
  const { options } = conditionsSchema.shape[name];
  return (
    <Section title={title}>
      <View role="radiogroup" aria-label={title} style={styles.options}>
        {options.map(option => {
          const isSelected = field.value === option;
          const color = isSelected ? 'primaryText' : 'onSurface';
          const label = t(`home.entry.options.${option}.label`);
          const hint = t(`home.entry.options.${option}.hint`);
          return (
            <Touchable
              key={option}
              role="radio"
              aria-label={`${label}, ${hint}`}
              aria-checked={isSelected}
              onPress={() => field.onChange(option)}
              style={[
                styles.option,
                options.length % 2 === 0 && styles.halfWidth,
                isSelected && styles.selected,
              ]}
            >
              <Row gap="xs">
                <Icon name={CONDITION_ICONS[option]} size={20} color={color} />
                <AppText variant="bodyStrong" color={color} style={styles.label}>
                  {label}
                </AppText>
              </Row>
              <AppText variant="caption">{hint}</AppText>
            </Touchable>
          );
        })}
      </View>
      <FieldError message={fieldState.error && t('home.entry.missing')} />
    </Section>
  );
}

function ConditionsForm({ entry, onDone }: { entry: Conditions | null; onDone(): void }) {
  const { t } = useLocale();
  const { control, handleSubmit } = useForm<Conditions>({
    defaultValues: entry ?? {},
    resolver: zodResolver(conditionsSchema),
  });
  const saving = useSetConditionsEntry();
  const saveEntry = (conditions: Conditions | null) =>
    saving.run(conditions, { onSuccess: onDone });
  const scrollRef = useRef<ScrollView>(null);

  /** On a small phone the first question is out of view when the button is in view. */
  function revealError(errors: FieldErrors<Conditions>) {
    if (errors.pressure) {
      scrollRef.current?.scrollTo({ y: 0 });
    }
  }

  return (
    <ScrollContent ref={scrollRef}>
      {conditionsSchema.keyof().options.map(name => (
        <ConditionField key={name} name={name} control={control} />
      ))}
      {saving.error && <SaveErrorNotice />}
      <Button
        variant="primary"
        label={t('home.entry.submit')}
        onPress={() => handleSubmit(saveEntry, revealError)()}
      />
      {entry && (
        <Button variant="text" label={t('home.entry.remove')} onPress={() => saveEntry(null)} />
      )}
    </ScrollContent>
  );
}

export function ConditionsSheet({
  entry,
  ...modalProps
}: ModalProps & { entry: Conditions | null }) {
  const { t } = useLocale();
  return (
    <Sheet title={t('home.entry.open')} {...modalProps}>
      <ConditionsForm entry={entry} onDone={modalProps.onClose} />
    </Sheet>
  );
}

const useStyles = createThemedStyles(colors => ({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  option: {
    flexGrow: 1,
    minHeight: TOUCH_TARGET,
    padding: SPACING.sm + 1,
    borderWidth: 1,
    borderRadius: RADIUS.control,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  halfWidth: { flexBasis: '45%' },
  selected: {
    padding: SPACING.sm,
    borderWidth: 2,
    borderColor: colors.primaryText,
    backgroundColor: colors.surfaceVariant,
  },
  label: { flexShrink: 1 },
}));
