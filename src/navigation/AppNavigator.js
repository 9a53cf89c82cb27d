import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect } from 'react';
import { dismissOverlays } from '../hooks/overlays';
import { useAppStage } from '../hooks/useAppStage';
import { LaunchScreen } from '../screens/system/LaunchScreen';
import { colors } from '../theme';
import { navigationTheme } from '../theme/navigationTheme';
import { AccountEffects } from './AccountEffects';
import { createLinking } from './linking';
import { ROUTES_BY_STAGE } from './routes';
import { SignedOutEffects } from './SignedOutEffects';

const Stack = createNativeStackNavigator();
const mainLinking = createLinking(ROUTES_BY_STAGE.main);

const OPTIONS_BY_PRESENTATION = {
  sheet: {
    presentation: 'transparentModal',
    animation: 'fade',
    contentStyle: { backgroundColor: colors.transparent },
  },
  fullScreen: { animation: 'fade', gestureEnabled: false },
};

/** Each stage has its own container, so a link that opened the app is followed after sign-in. */
export function AppNavigator({ navigationRef }) {
  const { stage, pendingQuery } = useAppStage();
  // A menu or dialog acts on the screens of the stage that opened it.
  useEffect(() => dismissOverlays, [stage]);
  if (stage === 'loading') return <LaunchScreen pendingQuery={pendingQuery} />;

  return (
    <NavigationContainer
      key={stage}
      ref={navigationRef}
      theme={navigationTheme}
      linking={stage === 'main' ? mainLinking : undefined}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {ROUTES_BY_STAGE[stage].map(({ name, component, presentation, options, getId }) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component}
            getId={getId}
            options={{ ...OPTIONS_BY_PRESENTATION[presentation], ...options }}
          />
        ))}
      </Stack.Navigator>
      {stage === 'main' && <AccountEffects />}
      {stage === 'signedOut' && <SignedOutEffects />}
    </NavigationContainer>
  );
}
