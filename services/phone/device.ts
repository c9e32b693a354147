import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { hide } from 'expo-splash-screen';
import { BackHandler, Linking } from 'react-native';
import type { Phase } from '../../domain/breathPattern';
import type { Device } from '../device';

const KEEP_AWAKE_TAG = 'session';

/** A double pulse for inhale, one firm pulse for exhale and a faint one for a hold. */
const VIBRATIONS: Record<Phase, () => Promise<void>> = {
  inhale: () => notificationAsync(NotificationFeedbackType.Success),
  holdIn: () => impactAsync(ImpactFeedbackStyle.Light),
  exhale: () => impactAsync(ImpactFeedbackStyle.Heavy),
  holdOut: () => impactAsync(ImpactFeedbackStyle.Light),
};

/** These calls reject when the hardware or the activity is missing, which leaves nothing to do. */
function ignoreRejection(request: Promise<unknown>): void {
  request.catch(() => undefined);
}

export function createDevice(): Device {
  return {
    appVersion: Constants.expoConfig?.version ?? '',
    createUuid: () => randomUUID(),
    openSystemSettings: () => ignoreRejection(Linking.openSettings()),
    setKeepAwake: (isOn) =>
      ignoreRejection(
        isOn ? activateKeepAwakeAsync(KEEP_AWAKE_TAG) : deactivateKeepAwake(KEEP_AWAKE_TAG),
      ),
    vibrateForPhase: (phase) => ignoreRejection(VIBRATIONS[phase]()),
    vibrateForSelection: () => ignoreRejection(selectionAsync()),
    hideSplashScreen: () => hide(),
    addBackButtonListener(listener) {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        listener();
        return true;
      });
      return () => subscription.remove();
    },
  };
}
