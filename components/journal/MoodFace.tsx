import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GRAY_MOOD_FACES, MOOD_FACES } from '../../constants/artwork';
import type { Mood } from '../../domain/journal';

/** The mascot's face for a mood. The control or row around it names the mood for screen readers. */
export function MoodFace({
  mood,
  size,
  isGray,
}: {
  mood: Mood;
  size: number;
  isGray?: boolean;
}): ReactElement {
  const Face = (isGray ? GRAY_MOOD_FACES : MOOD_FACES)[mood];
  return (
    <View aria-hidden>
      <Face height={size} width={size} />
    </View>
  );
}
