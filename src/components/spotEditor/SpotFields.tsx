import { memo, type RefObject } from 'react';
import { View, type ScrollView } from 'react-native';
import type { Water } from '../../domain/water';
import { useKeyboardScroll } from '../../hooks/useKeyboardScroll';
import type { SpotFormControl } from '../../hooks/useSpotForm';
import { PositionField } from './PositionField';
import { RatingField } from './RatingField';
import { SpotTextField } from './SpotTextField';
import { WaterField } from './WaterField';

interface SpotFieldsProps {
  control: SpotFormControl;
  waters: Water[];
  scrollRef: RefObject<ScrollView | null>;
}

/** Each field subscribes to its own value, so the form's dirty and saving states skip them. */
export const SpotFields = memo(function SpotFields({
  control,
  waters,
  scrollRef,
}: SpotFieldsProps) {
  const noteScroll = useKeyboardScroll(scrollRef);
  return (
    <>
      <SpotTextField control={control} name="name" />
      <RatingField control={control} />
      <PositionField control={control} waters={waters} />
      <WaterField control={control} waters={waters} />
      <View {...noteScroll}>
        <SpotTextField control={control} name="note" />
      </View>
    </>
  );
});
