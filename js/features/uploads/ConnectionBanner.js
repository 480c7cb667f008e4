import {useIsOffline} from '../../base/api/connectionSlice';
import {Banner} from '../../base/components';
import {useLocale} from '../../base/i18n';

/** Shown while requests get no response, whatever the system reports about the network. */
export function ConnectionBanner({isFullWidth = true}) {
  const {getText} = useLocale();
  return useIsOffline() ? (
    <Banner
      isAlert
      isFullWidth={isFullWidth}
      icon="cloud-off-outline"
      message={getText('uploads.waitingForConnection')}
    />
  ) : null;
}
