import {NavigationContainer} from '@react-navigation/native';
import {createStackNavigator} from '@react-navigation/stack';
import {useMemo, useState} from 'react';
import {useReducedMotion} from 'react-native-reanimated';
import {useSelector} from 'react-redux';
import {selectIsSetupPending, selectUserId, selectWorkspaceId} from '../base/api/sessionSlice';
import {useSessionExpiryToast} from '../features/auth/useSessionExpiryToast';
import {useUserRefresh} from '../base/api/useUser';
import {useUnfinishedPurchases} from '../features/plan/useUnfinishedPurchases';
import {RecoveredDraftPrompt} from '../features/recording/RecoveredDraftPrompt';
import {useLanguageSync} from '../features/settings/useLanguageSync';
import {useWorkspaceSync} from '../features/workspaces/useWorkspaceSync';
import {useTheme} from '../base/theme';
import {createNavigationTheme} from '../base/theme/libraryThemes';
import {ROUTES} from './routes';

const Stack = createStackNavigator();
const SCREEN_OPTIONS = {headerShown: false, cardStyle: {flex: 1}};
const REDUCED_MOTION_OPTIONS = {...SCREEN_OPTIONS, animation: 'fade'};
const DOCUMENT_TITLE = {enabled: false};

function getAccess(userId, isSetupPending) {
  if (userId === null) {
    return 'signedOut';
  }
  return isSetupPending ? 'setup' : 'signedIn';
}

export function RootNavigator({navigationRef, onReady}) {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const isMotionReduced = useReducedMotion();
  const [isReady, setIsReady] = useState(false);
  const userId = useSelector(selectUserId);
  const workspaceId = useSelector(selectWorkspaceId);
  const access = getAccess(userId, useSelector(selectIsSetupPending));
  useSessionExpiryToast();
  useUserRefresh();
  useWorkspaceSync();
  useLanguageSync();
  useUnfinishedPurchases();

  function handleReady() {
    setIsReady(true);
    onReady();
  }

  const routes = [access, 'everyone'].flatMap((level) => ROUTES.filter((route) => route.access === level));
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      documentTitle={DOCUMENT_TITLE}
      onReady={handleReady}
    >
      <Stack.Navigator screenOptions={isMotionReduced ? REDUCED_MOTION_OPTIONS : SCREEN_OPTIONS}>
        {/* A new key closes every screen, including those that are open to everyone. */}
        <Stack.Group navigationKey={`${access}:${userId}:${workspaceId}`}>
          {routes.map(({name, component, options}) => (
            <Stack.Screen key={name} name={name} component={component} options={options} />
          ))}
        </Stack.Group>
      </Stack.Navigator>
      {isReady && <RecoveredDraftPrompt />}
    </NavigationContainer>
  );
}
