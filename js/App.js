import {useEffect, useState} from 'react';
import {View} from 'react-native';
import {Logo} from './base/components';
import {ErrorBoundary} from './ErrorBoundary';
import {RootNavigator} from './navigation/RootNavigator';
import {useIncomingLinks} from './navigation/useIncomingLinks';
import {Providers} from './Providers';
import {createStyles} from './base/theme';

/**
 * `startup` is the promise of `services.start()`. The entry point starts the services once, because Android can
 * mount this component again while they keep running.
 */
export function App({services, startup, navigationRef, safeAreaMetrics}) {
  const [isStarted, setIsStarted] = useState(false);
  const [isNavigationReady, setIsNavigationReady] = useState(false);
  // Above the error boundary, whose reset must not reopen a launch link that crashed its screen.
  useIncomingLinks({platform: services.platform, navigationRef, isNavigationReady});

  useEffect(() => {
    startup.catch(services.platform.crashReports.recordError).then(() => setIsStarted(true));
  }, [services, startup]);

  return (
    <Providers services={services} safeAreaMetrics={safeAreaMetrics}>
      <ErrorBoundary onError={services.platform.crashReports.recordError}>
        {isStarted ? (
          <RootNavigator navigationRef={navigationRef} onReady={() => setIsNavigationReady(true)} />
        ) : (
          <LaunchScreen />
        )}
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
