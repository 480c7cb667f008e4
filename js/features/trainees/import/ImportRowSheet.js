import {useEffect, useImperativeHandle, useRef} from 'react';
import {useForm} from 'react-hook-form';
import {Button, FormField, Sheet} from '../../../base/components';
import {useLocale} from '../../../base/i18n';
import {
  createIdentityValues,
  IdentityFields,
  MAX_GROUP_COUNT,
  MAX_GROUP_NAME_LENGTH,
  parseIdentityValues,
} from '../traineeFields';

const splitGroupNames = (text) =>
  text
    .split(';')
    .map((name) => name.trim())
    .filter(Boolean);

function areGroupNamesValid(text) {
  const names = splitGroupNames(text);
  return names.length <= MAX_GROUP_COUNT && names.every((name) => name.length <= MAX_GROUP_NAME_LENGTH);
}

/** Corrects or removes one row of the preview. Closing the sheet after a change saves it. */
export function ImportRowSheet(formProps) {
  const {getText} = useLocale();
  const formRef = useRef(null);
  return (
    <Sheet isVisible onClose={() => formRef.current.close()} title={getText('trainees.profile.edit')}>
      <RowForm ref={formRef} {...formProps} />
    </Sheet>
  );
}

function RowForm({ref, row, onSave, onRemove, onClose}) {
  const {getText} = useLocale();
  const {
    control,
    handleSubmit,
    trigger,
    formState: {isDirty},
  } = useForm({
    mode: 'onChange',
    defaultValues: {...createIdentityValues(row), groups: row.groups.join('; ')},
  });
  const saveRow = handleSubmit((values) =>
    onSave({...parseIdentityValues(values), groups: splitGroupNames(values.groups)}),
  );
  useImperativeHandle(ref, () => ({close: isDirty ? saveRow : onClose}));
  useEffect(() => {
    trigger();
  }, [trigger]);

  const groupsError = getText('trainees.import.groupsInvalid', {limit: MAX_GROUP_COUNT, length: MAX_GROUP_NAME_LENGTH});
  return (
    <>
      <IdentityFields control={control} />
      <FormField
        control={control}
        name="groups"
        label={getText('trainees.import.groups')}
        rules={{validate: (text) => areGroupNamesValid(text) || groupsError}}
      />
      <Button label={getText('common.save')} onPress={saveRow} />
      <Button label={getText('trainees.import.remove')} variant="dangerText" size="compact" onPress={onRemove} />
    </>
  );
}
