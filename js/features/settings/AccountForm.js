import {useNavigation} from '@react-navigation/native';
import {useDispatch} from 'react-redux';
import {setUser} from '../../base/api/sessionSlice';
import {FormScreen, showToast} from '../../base/components';

/** A FormScreen whose `saveValues` resolves with the updated user. */
export function AccountForm({successMessage, ...formProps}) {
  const navigation = useNavigation();
  const dispatch = useDispatch();

  function applyUser(user) {
    dispatch(setUser(user));
    showToast(successMessage);
    navigation.goBack();
  }

  return <FormScreen onSaved={applyUser} {...formProps} />;
}
