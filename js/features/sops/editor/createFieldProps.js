/** Returns the TextField props that bind `field` to a form's `values`, `errors` and `onChange(changes)`. */
export function createFieldProps({values, errors, onChange, getText}, field) {
  const error = errors[field];
  return {
    value: values[field],
    error: error && getText(error.key, error),
    onChangeText: (text) => onChange({[field]: text}),
  };
}
