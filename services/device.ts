import type { Phase } from '../domain/breathPattern';
import type { Unsubscribe } from './subscription';

/** The small device capabilities that hold no state of their own. */
export interface Device {
  appVersion: string;
  createUuid(): string;
  openSystemSettings(): void;
  setKeepAwake(isOn: boolean): void;
  /** Plays a vibration that differs between inhale, hold and exhale. */
  vibrateForPhase(phase: Phase): void;
  vibrateForSelection(): void;
  hideSplashScreen(): void;
  /** The newest listener handles Android's back button, in place of its default action. */
  addBackButtonListener(listener: () => void): Unsubscribe;
}
