import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MASCOT_POSES, type MascotPose } from '../../constants/artwork';

export function Mascot({ pose, size }: { pose: MascotPose; size: number }): ReactElement {
  const Pose = MASCOT_POSES[pose];
  return (
    <View aria-hidden>
      <Pose height={size} width={size} />
    </View>
  );
}
