import {useEffect} from 'react';
import {useSelector} from 'react-redux';
import {showToast} from '../../base/components';
import {useLocale} from '../../base/i18n';
import {selectSession} from '../../base/api/sessionSlice';

export function useSessionExpiryToast() {
  const {getText} = useLocale();
  const isExpired = useSelector((state) => selectSession(state).isExpired);
  useEffect(() => {
    if (isExpired) {
      showToast(getText('errors.unauthenticated'), 'info');
    }
  }, [isExpired, getText]);
}
