import {useEffect} from 'react';
import {parseLink} from './parseLink';

/** Opens the link that launched the app, and each later one, on top of the current screen. */
export function useIncomingLinks({platform: {links, crashReports}, navigationRef, isNavigationReady}) {
  useEffect(() => {
    if (!isNavigationReady) {
      return undefined;
    }
    function openLink(url) {
      const route = parseLink(url);
      if (route) {
        navigationRef.navigate(route.name, route.params);
      }
    }
    links.getInitialUrl().then(openLink).catch(crashReports.recordError);
    return links.subscribe(openLink);
  }, [links, crashReports, navigationRef, isNavigationReady]);
}
