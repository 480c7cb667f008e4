import {useController} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import {useDebounce} from 'use-debounce';
import {listPageItems} from '../../../base/api/pagedQuery';
import {Banner, Button, Column, Row, SEARCH_DELAY_MS, SectionTitle, TextField} from '../../../base/components';
import {useLocale} from '../../../base/i18n';
import {useTraineePages} from '../../trainees/queries';
import {MAX_NAME_LENGTH} from '../../trainees/traineeFields';
import {describeTrainee} from '../../trainees/TraineeRow';

const SUGGESTION_COUNT = 6;
const LIST_PATTERN = /[\n\t;@]/;
// Several commas, or a comma between full names. It can still be one name, such as "García López, María José".
const COMMA_LIST_PATTERN = /,.*,|\s\S+,\s*\S+\s+\S/;

function validateName(name, {traineeId}, getText) {
  if (traineeId) {
    return true;
  }
  if (name.trim() === '') {
    return getText('assessments.create.nameRequired');
  }
  if (LIST_PATTERN.test(name.trim())) {
    return getText('assessments.create.oneName');
  }
  return name.trim().length <= MAX_NAME_LENGTH || getText('trainees.form.tooLong', {limit: MAX_NAME_LENGTH});
}

/** The form's `name` field, with matching people as suggestions. Choosing one also sets the `traineeId` field. */
export function TraineeField({control, onImport}) {
  const {getText} = useLocale();
  const {field: idField} = useController({control, name: 'traineeId'});
  const {field, fieldState} = useController({
    control,
    name: 'name',
    rules: {validate: (name, values) => validateName(name, values, getText)},
  });
  const hasList =
    !idField.value && [LIST_PATTERN, COMMA_LIST_PATTERN].some((pattern) => pattern.test(field.value.trim()));
  const [query] = useDebounce(hasList ? '' : field.value.trim().slice(0, MAX_NAME_LENGTH), SEARCH_DELAY_MS);
  const trainees = listPageItems(useTraineePages({query}).data);
  const suggestions = idField.value || hasList ? [] : trainees.slice(0, SUGGESTION_COUNT);
  const chosenTrainee = trainees.find(({id}) => id === idField.value);

  function setTrainee({id, name}) {
    idField.onChange(id);
    field.onChange(name);
  }

  function getSuggestionLabel(trainee) {
    const hasNamesake = suggestions.some(({id, name}) => id !== trainee.id && name === trainee.name);
    return [trainee.name, hasNamesake && describeTrainee(trainee)].filter(Boolean).join(' · ');
  }

  return (
    <Column gap="sm">
      {/* It is multiline so that a pasted list keeps its line breaks. */}
      <TextField
        ref={field.ref}
        label={getText('assessments.create.name')}
        hint={chosenTrainee && describeTrainee(chosenTrainee)}
        error={fieldState.error?.message}
        value={field.value}
        onChangeText={(name) => setTrainee({id: null, name})}
        multiline
        numberOfLines={hasList ? 4 : 1}
        submitBehavior="blurAndSubmit"
        autoCapitalize="words"
        autoCorrect={false}
        inputStyle={!hasList && styles.singleLine}
      />
      {hasList && (
        <Banner
          tone="info"
          icon="account-multiple-outline"
          message={getText('assessments.create.listNotice')}
          action={{label: getText('trainees.import.action'), onPress: () => onImport(field.value)}}
        />
      )}
      {suggestions.length > 0 && (
        <>
          <SectionTitle>{getText('assessments.create.earlierTrainees')}</SectionTitle>
          <Row isWrapping>
            {suggestions.map((trainee) => (
              <Button
                key={trainee.id}
                label={getSuggestionLabel(trainee)}
                variant="tonal"
                size="compact"
                onPress={() => setTrainee(trainee)}
                style={styles.suggestion}
              />
            ))}
          </Row>
        </>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  singleLine: {minHeight: 56, marginTop: -24, paddingTop: 28},
  suggestion: {maxWidth: '100%'},
});
