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

export function BaitField({ control, history }: BaitFieldProps) {
  const { t, language } = useLocale();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name: 'bait' });
  const errorMessage = useFieldError(fieldState);
  const speciesId = useWatch({ control, name: 'speciesId' });
  const guideBaits = useSpeciesProfile(speciesId).data?.baits[language] ?? [];
  // Typing narrows the suggestions; choosing one does not.
  const [typedText, setTypedText] = useState('');
  const suggestions = suggestBaits({ speciesId, history, guideBaits }, typedText);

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
      {suggestions.length > 0 && (
        <ChipRow>
          {suggestions.map(bait => (
            <Chip
              key={bait}
              label={bait}
              isSelected={bait === value}
              onPress={() => (bait === value ? changeText('') : onChange(bait))}
            />
          ))}
        </ChipRow>
      )}
    </Column>
  );
}
