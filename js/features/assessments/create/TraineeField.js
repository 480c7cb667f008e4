import {useController} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import {Button, Column, Row, SectionTitle, TextField} from '../../../base/components';
import {useLocale} from '../../../base/i18n';
import {useTraineeNames} from '../queries';
import {parseTraineeNames} from './parseTraineeNames';
import {suggestNames} from './suggestNames';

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

/** The form's `names` field, with earlier trainees as suggestions. */
export function TraineeField({control}) {
  const {getText} = useLocale();
  const earlierNames = useTraineeNames();
  const {field, fieldState} = useController({
    control,
    name: 'names',
    rules: {validate: (text) => validateNames(text, getText)},
  });
  const {names, keptLines} = suggestNames(field.value, earlierNames);
  const addNames = (addedNames) => field.onChange([...keptLines, ...addedNames, ''].join('\n'));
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
      {names.length > 0 && <SectionTitle>{getText('assessments.create.earlierTrainees')}</SectionTitle>}
      <Row isWrapping>
        {names.slice(0, SUGGESTION_COUNT).map((name) => (
          <Button
            key={name}
            label={name}
            icon="plus"
            variant="tonal"
            size="compact"
            onPress={() => addNames([name])}
            style={styles.suggestion}
          />
        ))}
        {names.length > 1 && (
          <Button
            label={getText('assessments.create.addAll', {count: names.length})}
            variant="text"
            size="compact"
            onPress={() => addNames(names)}
          />
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({suggestion: {maxWidth: '100%'}});
