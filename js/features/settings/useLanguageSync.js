import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {updateUser} from '../../base/api/account';
import {selectUser, selectUserId, setUser} from '../../base/api/sessionSlice';
import {useLocale} from '../../base/i18n';
import {useServices} from '../../base/ServicesContext';

/** Tells the server the app's language, which it uses for mail. After a failure, the next launch tries again. */
export function useLanguageSync() {
  const {api, store} = useServices();
  const dispatch = useDispatch();
  const userId = useSelector(selectUserId);
  const {language} = useLocale();
  useEffect(() => {
    if (userId !== null && selectUser(store.getState()).language !== language) {
      updateUser(api, {language}).then(
        (user) => dispatch(setUser(user)),
        () => {},
      );
    }
  }, [api, store, dispatch, userId, language]);
}
