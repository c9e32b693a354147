import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GRAY_MOOD_FACES, MOOD_FACES } from '../../constants/artwork';
import type { Mood } from '../../domain/journal';
import { useIsDarkTheme } from '../../hooks/useTheme';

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
  const isDarkTheme = useIsDarkTheme();
  const Face = (isGray ? GRAY_MOOD_FACES : MOOD_FACES)[mood];
  return (
    <View aria-hidden style={isGray && isDarkTheme && { opacity: 0.55 }}>
      <Face height={size} width={size} />
    </View>
  );
}
