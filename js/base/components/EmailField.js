import {useLocale} from '../i18n';
import {FormField} from './FormField';

const EMAIL_PATTERN = /^\s*[^\s@]+@[^\s@]+\.[^\s@]+\s*$/;

export function EmailField({isOptional = false, ...fieldProps}) {
  const {getText} = useLocale();
  return (
    <FormField
      name="email"
      label={getText('auth.email')}
      rules={{
        required: !isOptional && getText('auth.emailRequired'),
        pattern: {value: EMAIL_PATTERN, message: getText('auth.emailInvalid')},
      }}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={254}
      {...fieldProps}
    />
  );
}
