import {useController} from 'react-hook-form';
import {TextField} from './TextField';

/** A TextField bound to the field `name` of a react-hook-form `control`. */
export function FormField({control, name, rules, ...fieldProps}) {
  const {field, fieldState} = useController({control, name, rules});
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...fieldProps}
    />
  );
}
