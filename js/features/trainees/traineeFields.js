import {useState} from 'react';
import {useController} from 'react-hook-form';
import {Button, ChoiceRow, ChoiceSheet, EmailField, FormField, PickerField, Sheet} from '../../base/components';
import {useLocale} from '../../base/i18n';
import {LANGUAGE_NAMES} from '../../base/i18n/stringTable';
import {useGroups} from './queries';

export const MAX_NAME_LENGTH = 80;
export const MAX_GROUP_NAME_LENGTH = 60;
export const MAX_GROUP_COUNT = 20;
const MAX_EXTERNAL_ID_LENGTH = 64;

/** The react-hook-form rules of a person's name. */
export function createNameRules(getText) {
  return {
    validate: (name) => name.trim() !== '' || getText('trainees.form.nameRequired'),
    maxLength: {value: MAX_NAME_LENGTH, message: getText('trainees.form.tooLong', {limit: MAX_NAME_LENGTH})},
  };
}

/** Returns the values of IdentityFields for a trainee, which may be empty. */
export function createIdentityValues({name, email, externalId}) {
  return {name: name ?? '', email: email ?? '', externalId: externalId ?? ''};
}

/** Returns the API fields for the values of IdentityFields. */
export function parseIdentityValues({name, email, externalId}) {
  return {name: name.trim(), email: email.trim() || null, externalId: externalId.trim() || null};
}

/** The `name`, `email` and `externalId` fields of a form. */
export function IdentityFields({control}) {
  const {getText} = useLocale();
  const tooLongMessage = getText('trainees.form.tooLong', {limit: MAX_EXTERNAL_ID_LENGTH});
  return (
    <>
      <FormField
        control={control}
        name="name"
        label={getText('trainees.form.name')}
        rules={createNameRules(getText)}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <EmailField control={control} isOptional label={getText('trainees.form.email')} autoComplete="off" />
      <FormField
        control={control}
        name="externalId"
        label={getText('trainees.form.externalId')}
        rules={{maxLength: {value: MAX_EXTERNAL_ID_LENGTH, message: tooLongMessage}}}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </>
  );
}

/** Returns the group names for the values of GroupFields. */
export function parseGroupValues({groups, newGroup}) {
  return [...new Set([...groups, newGroup.trim()])].filter(Boolean);
}

/** The `groups` (existing names) and `newGroup` fields of a form. */
export function GroupFields({control}) {
  const {getText} = useLocale();
  const [isOpen, setIsOpen] = useState(false);
  const {data: groups = []} = useGroups();
  const {field, fieldState} = useController({
    control,
    name: 'groups',
    rules: {
      validate: (_names, values) =>
        parseGroupValues(values).length <= MAX_GROUP_COUNT ||
        getText('trainees.form.tooManyGroups', {limit: MAX_GROUP_COUNT}),
    },
  });
  const chosenNames = field.value;
  const closeSheet = () => setIsOpen(false);

  function toggleGroup(name) {
    field.onChange(chosenNames.includes(name) ? chosenNames.filter((other) => other !== name) : [...chosenNames, name]);
  }

  return (
    <>
      {groups.length > 0 && (
        <PickerField
          label={getText('trainees.groups.title')}
          value={chosenNames.join(', ')}
          placeholder={getText('trainees.form.noGroups')}
          error={fieldState.error?.message}
          onPress={() => setIsOpen(true)}
        />
      )}
      <FormField
        control={control}
        name="newGroup"
        label={getText('trainees.form.newGroup')}
        hint={getText('trainees.groups.nameHint')}
        maxLength={MAX_GROUP_NAME_LENGTH}
      />
      <Sheet
        isVisible={isOpen}
        onClose={closeSheet}
        title={getText('trainees.groups.title')}
        hasPadding={false}
        footer={<Button label={getText('common.done')} onPress={closeSheet} />}
      >
        {groups.map(({id, name}) => (
          <ChoiceRow
            key={id}
            role="checkbox"
            label={name}
            isChecked={chosenNames.includes(name)}
            onPress={() => toggleGroup(name)}
          />
        ))}
      </Sheet>
    </>
  );
}

/** The `language` field of a form. Null follows the trainee's browser. */
export function LanguageField({control}) {
  const {getText} = useLocale();
  const [isOpen, setIsOpen] = useState(false);
  const {field} = useController({control, name: 'language'});
  const options = [
    {value: null, label: getText('trainees.form.automaticLanguage')},
    ...Object.entries(LANGUAGE_NAMES).map(([value, label]) => ({value, label})),
  ];
  return (
    <>
      <PickerField
        label={getText('trainees.form.language')}
        value={options.find(({value}) => value === field.value).label}
        onPress={() => setIsOpen(true)}
      />
      <ChoiceSheet
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        title={getText('trainees.form.language')}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </>
  );
}
