/* eslint-env jest */
import {createNavigationContainerRef, NavigationContainer} from '@react-navigation/native';
import {createStackNavigator} from '@react-navigation/stack';
import {act, render, userEvent} from '@testing-library/react-native';
import {App} from '../../js/App';
import {startSession} from '../../js/base/api/sessionSlice';
import {Providers} from '../../js/Providers';
import {createServices} from '../../js/services';
import {createAxiosAdapter} from '../backend/createAxiosAdapter';
import {createMemoryBackend} from '../backend/createMemoryBackend';
import {SESSION_TOKEN} from '../backend/routes';
import {createSimulatedGlasses} from '../glasses/createSimulatedGlasses';
import {createMemoryPlatform} from '../platform/createMemoryPlatform';

const SAFE_AREA_METRICS = {
  frame: {x: 0, y: 0, width: 390, height: 844},
  insets: {top: 47, right: 0, bottom: 34, left: 0},
};
const Stack = createStackNavigator();
const startedServices = [];

afterEach(() => Promise.all(startedServices.splice(0).map((services) => services.stop())));

/**
 * Starts the app's services on the memory platform, simulated glasses and the in-memory backend.
 * `prepare(backend, platform)` runs first. Passing the `platform` and `backend` of an earlier call restarts that app.
 */
export async function startServices({
  isSignedIn = true,
  plan,
  prepare,
  platformOptions,
  platformOverrides,
  ...previous
} = {}) {
  const backend = previous.backend ?? createMemoryBackend({plan});
  const basePlatform =
    previous.platform ?? createMemoryPlatform({sendRequest: backend.sendRequest, ...platformOptions});
  const glasses = createSimulatedGlasses({files: basePlatform.files});
  const platform = {...glasses.platform, ...basePlatform, ...platformOverrides};
  await prepare?.(backend, platform);

  const services = createServices({
    platform,
    apiUrl: 'http://backend.test',
    httpAdapter: createAxiosAdapter(backend.sendRequest),
  });
  // A finite gcTime leaves timers that keep Jest from exiting.
  services.queryClient.setQueryDefaults([], {gcTime: Infinity});
  startedServices.push(services);
  await services.start();
  if (isSignedIn) {
    services.store.dispatch(startSession({token: SESSION_TOKEN, user: {...backend.user, sopCount: backend.sops.size}}));
  }
  return {services, platform, backend, glasses: glasses.controls, user: userEvent.setup()};
}

/** Renders the whole app and opens `route` (`{name, params}`). Takes the options of `startServices`. */
export async function renderApp({route, ...options} = {}) {
  const context = await startServices(options);
  const navigation = createNavigationContainerRef();
  render(
    <App
      services={context.services}
      startup={Promise.resolve()}
      safeAreaMetrics={SAFE_AREA_METRICS}
      navigationRef={navigation}
    />,
  );
  await act(async () => {});
  if (route) {
    await act(async () => navigation.navigate(route.name, route.params));
  }
  return {...context, navigation};
}

/** Renders `element` as the only screen, inside the app's providers. Takes the options of `startServices`. */
export async function renderComponent(element, options) {
  const context = await startServices(options);
  render(
    <Providers services={context.services} safeAreaMetrics={SAFE_AREA_METRICS}>
      <NavigationContainer>
        <Stack.Navigator screenOptions={{headerShown: false}}>
          <Stack.Screen name="Subject">{() => element}</Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>
    </Providers>,
  );
  await act(async () => {});
  return context;
}
