import {useNavigation} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useDispatch} from 'react-redux';
import {setUser} from '../auth/sessionSlice';
import {Button, ErrorBanner, Screen, showToast, TitleBar, useDiscardGuard} from '../components';
import {useLocale} from '../i18n';

/**
 * A screen that saves a react-hook-form `form` and then closes. `saveValues` resolves with the updated user, or with
 * null after it has set a field's error.
 */
export function AccountForm({title, form, saveValues, successMessage, children}) {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const {getText} = useLocale();
  const {mutate: submitValues, data: updatedUser, error, isPending} = useMutation({mutationFn: saveValues});
  useDiscardGuard(form.formState.isDirty && !updatedUser);

  // Closing in an effect lets the discard guard see the saved state first.
  useEffect(() => {
    if (updatedUser) {
      dispatch(setUser(updatedUser));
      showToast(successMessage);
      navigation.goBack();
    }
  }, [updatedUser, dispatch, navigation, successMessage]);

  return (
    <Screen
      header={<TitleBar title={title} />}
      footer={
        <Button
          label={getText('common.save')}
          isLoading={isPending}
          onPress={form.handleSubmit((values) => submitValues(values))}
        />
      }
    >
      {children}
      <ErrorBanner error={error} />
    </Screen>
  );
}
