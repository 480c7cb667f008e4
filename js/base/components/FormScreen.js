import {useNavigation} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import {useEffect, useEffectEvent} from 'react';
import {useLocale} from '../i18n';
import {Button} from './Button';
import {ErrorBanner} from './ErrorBanner';
import {Screen} from './Screen';
import {TitleBar} from './TitleBar';
import {useDiscardGuard} from './useDiscardGuard';

/**
 * A screen that saves a react-hook-form `form`, and asks before unsaved input is left. `saveValues` resolves with a
 * result, or with null after it has set a field's error. `onSaved(result)` follows; by default it goes back.
 * `pinnedContent` stays under the title, and `notice` above the button.
 */
export function FormScreen({title, form, saveValues, onSaved, submitLabel, isModal, pinnedContent, notice, children}) {
  const navigation = useNavigation();
  const {getText} = useLocale();
  const {mutate: submitValues, data: result, error, isPending} = useMutation({mutationFn: saveValues});
  useDiscardGuard(form.formState.isDirty && !result);

  // Leaving in an effect lets the discard guard see the saved state first.
  const leaveScreen = useEffectEvent(() => (onSaved ? onSaved(result) : navigation.goBack()));
  useEffect(() => {
    if (result) {
      leaveScreen();
    }
  }, [result]);

  const footer = (
    <>
      {notice}
      <ErrorBanner error={error} />
      <Button
        label={submitLabel ?? getText('common.save')}
        isLoading={isPending}
        onPress={form.handleSubmit((values) => submitValues(values))}
      />
    </>
  );
  return (
    <Screen
      header={
        <>
          <TitleBar title={title} isModal={isModal} />
          {pinnedContent}
        </>
      }
      footer={footer}
    >
      {children}
    </Screen>
  );
}
