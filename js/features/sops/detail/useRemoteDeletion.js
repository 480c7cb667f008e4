import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {useServices} from '../../../base/ServicesContext';
import {isSopDeleted, useSop} from '../useSop';
import {removeLocalCopies} from './removeLocalCopies';

/** Removes this phone's copies of an SOP that another device has deleted. */
export function useRemoteDeletion(sopId) {
  const services = useServices();
  const {error} = useSop(sopId);
  // An editor above this screen still shows the draft, so that its text can be copied.
  const shouldRemove = useIsFocused() && isSopDeleted(error);
  useEffect(() => {
    if (shouldRemove) {
      removeLocalCopies(services, sopId).catch(services.platform.crashReports.recordError);
    }
  }, [services, sopId, shouldRemove]);
}
