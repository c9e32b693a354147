import type { NavigatorScreenParams } from '@react-navigation/native';
import type { SessionResult } from '../stores/session/sessionStore';

export type TabParamList = {
  Home: undefined;
  Breathe: undefined;
  Guided: undefined;
  History: undefined;
  Favorites: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  TimerSetup: undefined;
  Player: undefined;
  PostSession: SessionResult;
  /** Without `patternId` the editor creates a pattern. */
  PatternEditor: { patternId?: string };
  Paywall: undefined;
  SessionDetail: { sessionId: string };
  Settings: undefined;
  Import: undefined;
  About: undefined;
};

declare global {
  // React Navigation types `useNavigation` through this global interface.

  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParamList {}
  }
}
