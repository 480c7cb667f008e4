import {useQuery} from '@tanstack/react-query';
import {useController} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import {fetchTraineeNames} from '../../api/assessments';
import {Button, Column, Row, SectionTitle, TextField} from '../../components';
import {useLocale} from '../../i18n';
import {useServices} from '../../ServicesContext';
import {parseTraineeNames} from './parseTraineeNames';

const MAX_NAME_COUNT = 100;
const MAX_NAME_LENGTH = 80;
const SUGGESTION_COUNT = 8;

function validateNames(text, getText) {
  const names = parseTraineeNames(text);
  const longName = names.find((name) => name.length > MAX_NAME_LENGTH);
  if (names.length === 0) {
    return getText('assessments.create.nameRequired');
  }
  if (names.length > MAX_NAME_COUNT) {
    return getText('assessments.create.tooManyNames', {limit: MAX_NAME_COUNT});
  }
  return !longName || getText('assessments.create.nameTooLong', {name: longName.slice(0, 20), limit: MAX_NAME_LENGTH});
}

/** The earlier names that complete the line being typed. Otherwise, those not yet in the list, to be appended. */
function suggestNames(text, earlierNames) {
  const lines = text.split('\n');
  const enteredNames = parseTraineeNames(text).map((name) => name.toLowerCase());
  const candidates = earlierNames.filter((name) => !enteredNames.includes(name.toLowerCase()));
  const lastLine = lines.at(-1).trim().toLowerCase();
  const completions = candidates.filter((name) => lastLine !== '' && name.toLowerCase().includes(lastLine));
  const previousLines = completions.length > 0 ? lines.slice(0, -1) : lines;
  return (completions.length > 0 ? completions : candidates)
    .slice(0, SUGGESTION_COUNT)
    .map((name) => ({name, text: [...previousLines.filter((line) => line.trim() !== ''), name, ''].join('\n')}));
}

/** The form's `names` field, with earlier trainees as suggestions. */
export function TraineeField({control}) {
  const {getText} = useLocale();
  const {api} = useServices();
  const {data: earlierNames = []} = useQuery({
    queryKey: ['assessments', 'trainees'],
    queryFn: () => fetchTraineeNames(api),
  });
  const {field, fieldState} = useController({
    control,
    name: 'names',
    rules: {validate: (text) => validateNames(text, getText)},
  });
  const suggestions = suggestNames(field.value, earlierNames);
  return (
    <Column gap="sm">
      <TextField
        ref={field.ref}
        label={getText('assessments.create.names')}
        hint={getText('assessments.create.namesHint')}
        error={fieldState.error?.message}
        value={field.value}
        onChangeText={field.onChange}
        multiline
        autoCapitalize="words"
        autoCorrect={false}
      />
      {suggestions.length > 0 && <SectionTitle>{getText('assessments.create.earlierTrainees')}</SectionTitle>}
      <Row isWrapping>
        {suggestions.map(({name, text}) => (
          <Button
            key={name}
            label={name}
            icon="plus"
            variant="tonal"
            size="compact"
            onPress={() => field.onChange(text)}
            style={styles.suggestion}
          />
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({suggestion: {maxWidth: '100%'}});
