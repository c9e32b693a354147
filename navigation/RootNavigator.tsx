import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { useEffect, useState, type ReactElement } from 'react';
import { SheetHost } from '../components/common/SheetHost';
import { useAppContext } from '../hooks/useAppContext';
import { useColors, useIsDarkTheme } from '../hooks/useTheme';
import { PatternEditorScreen } from '../screens/breath/PatternEditorScreen';
import { SessionDetailScreen } from '../screens/history/SessionDetailScreen';
import { PaywallScreen } from '../screens/pro/PaywallScreen';
import { PlayerScreen } from '../screens/session/PlayerScreen';
import { PostSessionScreen } from '../screens/session/PostSessionScreen';
import { TimerSetupScreen } from '../screens/session/TimerSetupScreen';
import { AboutScreen } from '../screens/settings/AboutScreen';
import { ImportScreen } from '../screens/settings/ImportScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { followStores } from './followStores';
import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** The iOS back swipe is off, because leaving these screens needs a question first. */
const SESSION_OPTIONS: NativeStackNavigationOptions = { animation: 'fade', gestureEnabled: false };

/** No screen is a native modal, because one would cover the toasts. */
export function RootNavigator(): ReactElement {
  const app = useAppContext();
  const colors = useColors();
  const baseTheme = useIsDarkTheme() ? DarkTheme : DefaultTheme;
  const navigator = useNavigationContainerRef<RootStackParamList>();
  const [isReady, setIsReady] = useState(false);

  useEffect(() => (isReady ? followStores(app, navigator) : undefined), [app, isReady, navigator]);

  return (
    <NavigationContainer
      ref={navigator}
      onReady={() => setIsReady(true)}
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
    >
      <Stack.Navigator
        screenLayout={({ children }) => <SheetHost>{children}</SheetHost>}
        screenOptions={{ headerShown: false }}
      >
        <Stack.Screen component={TabNavigator} name="Tabs" />
        <Stack.Screen component={TimerSetupScreen} name="TimerSetup" />
        <Stack.Screen component={PlayerScreen} name="Player" options={SESSION_OPTIONS} />
        <Stack.Screen component={PostSessionScreen} name="PostSession" options={SESSION_OPTIONS} />
        <Stack.Screen component={PatternEditorScreen} name="PatternEditor" />
        <Stack.Screen
          component={PaywallScreen}
          name="Paywall"
          options={{ animation: 'slide_from_bottom' }}
        />
        <Stack.Screen component={SessionDetailScreen} name="SessionDetail" />
        <Stack.Screen component={SettingsScreen} name="Settings" />
        <Stack.Screen component={ImportScreen} name="Import" />
        <Stack.Screen component={AboutScreen} name="About" />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
