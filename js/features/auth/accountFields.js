import {FormField} from '../../base/components';
import {useLocale} from '../../base/i18n';

const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 200;

export function NameField(fieldProps) {
  const {getText} = useLocale();
  return (
    <FormField
      name="displayName"
      label={getText('auth.name')}
      hint={getText('auth.nameHint')}
      rules={{validate: (value) => value.trim() !== '' || getText('auth.nameRequired')}}
      autoComplete="name"
      autoCapitalize="words"
      maxLength={80}
      {...fieldProps}
    />
  );
}

export function CurrentPasswordField(fieldProps) {
  const {getText} = useLocale();
  return (
    <FormField
      isPassword
      rules={{required: getText('auth.passwordRequired')}}
      autoComplete="current-password"
      maxLength={MAX_PASSWORD_LENGTH}
      {...fieldProps}
    />
  );
}

export function NewPasswordField({isOptional = false, ...fieldProps}) {
  const {getText} = useLocale();
  const lengthText = getText('auth.passwordLength', {count: MIN_PASSWORD_LENGTH});
  const validatePassword = (value) =>
    (isOptional && value === '') || [...value].length >= MIN_PASSWORD_LENGTH || lengthText;
  return (
    <FormField
      isPassword
      name="password"
      label={getText(isOptional ? 'auth.optionalPassword' : 'auth.newPassword')}
      hint={isOptional ? `${lengthText} ${getText('auth.optionalPasswordHint')}` : lengthText}
      rules={{validate: validatePassword}}
      autoComplete="new-password"
      maxLength={MAX_PASSWORD_LENGTH}
      {...fieldProps}
    />
  );
}
