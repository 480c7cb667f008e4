import {useEffect, useState} from 'react';
import {View} from 'react-native';
import {Logo} from './components';
import {ErrorBoundary} from './ErrorBoundary';
import {RootNavigator} from './navigation/RootNavigator';
import {Providers} from './Providers';
import {createStyles} from './theme';

/**
 * `startup` is the promise of `services.start()`. The entry point starts the services once, because Android can
 * mount this component again while they keep running.
 */
export function App({services, startup, navigationRef, safeAreaMetrics}) {
  const [isStarted, setIsStarted] = useState(false);

  useEffect(() => {
    startup.catch(services.platform.crashReports.recordError).then(() => setIsStarted(true));
  }, [services, startup]);

  return (
    <Providers services={services} safeAreaMetrics={safeAreaMetrics}>
      <ErrorBoundary onError={services.platform.crashReports.recordError}>
        {isStarted ? <RootNavigator navigationRef={navigationRef} /> : <LaunchScreen />}
      </ErrorBoundary>
    </Providers>
  );
}

function LaunchScreen() {
  const styles = useStyles();
  return (
    <View style={styles.launchScreen}>
      <Logo size={96} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  launchScreen: {flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.header},
}));
