import {useEffect} from 'react';
import {useSelector} from 'react-redux';
import {useServices} from '../../base/ServicesContext';
import {selectGlasses} from './glassesSlice';

/** Returns the store's glasses state, after checking the Bluetooth permission without a prompt. */
export function useGlassesState() {
  const {glasses, platform} = useServices();

  useEffect(() => {
    glasses.checkBluetoothPermission().catch(platform.crashReports.recordError);
  }, [glasses, platform]);

  return useSelector(selectGlasses);
}
