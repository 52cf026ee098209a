import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { suggestBaits } from '../../domain/baitSuggestions';
import type { CatchHistoryEntry } from '../../domain/catch';
import type { CatchFormControl } from '../../hooks/useCatchForm';
import { useLocale } from '../../hooks/useLocale';
import { useSpeciesProfile } from '../../hooks/useSpecies';
import { Chip, ChipRow } from '../common/Chip';
import { Column } from '../common/Stack';
import { TextField } from '../common/TextField';
import { useFieldError } from './useFieldError';

interface BaitFieldProps {
  control: CatchFormControl;
  history: CatchHistoryEntry[];
}

interface BaitSuggestionsProps extends BaitFieldProps {
  typedText: string;
  selectedBait: string;
  onSelect(bait: string): void;
  onClear(): void;
}

function BaitSuggestions({
  control,
  history,
  typedText,
  selectedBait,
  ...props
}: BaitSuggestionsProps) {
  const { language } = useLocale();
  const speciesId = useWatch({ control, name: 'speciesId' });
  const guideBaits = useSpeciesProfile(speciesId).data?.baits[language] ?? [];
  const suggestions = suggestBaits({ speciesId, history, guideBaits }, typedText);
  return (
    suggestions.length > 0 && (
      <ChipRow>
        {suggestions.map(bait => (
          <Chip
            key={bait}
            label={bait}
            isSelected={bait === selectedBait}
            onPress={() => (bait === selectedBait ? props.onClear() : props.onSelect(bait))}
          />
        ))}
      </ChipRow>
    )
  );
}

export function BaitField({ control, history }: BaitFieldProps) {
  const { t } = useLocale();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name: 'bait' });
  const errorMessage = useFieldError(fieldState);
  // Typing narrows the suggestions; choosing one does not.
  const [typedText, setTypedText] = useState('');

  function changeText(text: string) {
    setTypedText(text);
    onChange(text);
  }

  return (
    <Column gap="xs">
      <TextField
        ref={ref}
        label={t('catches.fields.bait')}
        placeholder={t('catches.bait.placeholder')}
        enterKeyHint="done"
        value={value}
        onChangeText={changeText}
        onBlur={onBlur}
        error={errorMessage}
      />
      <BaitSuggestions
        control={control}
        history={history}
        typedText={typedText}
        selectedBait={value}
        onSelect={onChange}
        onClear={() => changeText('')}
      />
    </Column>
  );
}
