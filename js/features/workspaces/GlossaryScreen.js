import {useForm, useWatch} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import {dismissGlossarySuggestion, fetchGlossarySuggestions, updateWorkspace} from '../../base/api/workspaces';
import {Column, FormField, FormScreen, IconButton, ListSection, Row, Text} from '../../base/components';
import {useLocale} from '../../base/i18n';
import {SPACING} from '../../base/theme';
import {useWorkspaceList, useWorkspaceMutation, useWorkspaceRequest} from './queries';
import {useWorkspace} from './useWorkspace';

// The limits of PATCH /workspaces/{id} in server/openapi.yaml.
const MAX_TERM_COUNT = 200;
const MAX_TERM_LENGTH = 60;

const parseTerms = (text) => [...new Set(text.split('\n').map((line) => line.trim()))].filter(Boolean);

export function GlossaryScreen() {
  const {getText} = useLocale();
  const saveChanges = useWorkspaceRequest(updateWorkspace);
  const form = useForm({defaultValues: {text: useWorkspace()?.glossary.join('\n') ?? ''}});
  const typedTerms = parseTerms(useWatch({control: form.control, name: 'text'}));
  const {data: suggestions = []} = useWorkspaceList('glossarySuggestions', fetchGlossarySuggestions);
  const newSuggestions = suggestions.filter(({term}) => !typedTerms.includes(term));
  const addTerm = (term) => form.setValue('text', [...typedTerms, term].join('\n'), {shouldDirty: true});

  function validateTerms(text) {
    const terms = parseTerms(text);
    if (terms.length > MAX_TERM_COUNT) {
      return getText('workspaces.tooManyTerms', {limit: MAX_TERM_COUNT});
    }
    return (
      terms.every((term) => [...term].length <= MAX_TERM_LENGTH) ||
      getText('workspaces.termTooLong', {limit: MAX_TERM_LENGTH})
    );
  }

  return (
    <FormScreen
      title={getText('workspaces.glossary')}
      form={form}
      saveValues={({text}) => saveChanges({glossary: parseTerms(text)})}
    >
      <Text color="secondaryText">{getText('workspaces.glossaryMessage')}</Text>
      <FormField
        control={form.control}
        name="text"
        label={getText('workspaces.terms')}
        hint={getText('workspaces.termsHint')}
        rules={{validate: validateTerms}}
        autoCapitalize="none"
        autoCorrect={false}
        multiline
        inputStyle={styles.terms}
      />
      {newSuggestions.length > 0 && (
        <ListSection title={getText('workspaces.suggestions')}>
          {newSuggestions.map((suggestion) => (
            <SuggestionRow key={suggestion.id} suggestion={suggestion} onAdd={() => addTerm(suggestion.term)} />
          ))}
        </ListSection>
      )}
    </FormScreen>
  );
}

function SuggestionRow({suggestion: {id, term, replacedText, correctionCount}, onAdd}) {
  const {getText} = useLocale();
  const dismissal = useWorkspaceMutation(dismissGlossarySuggestion);
  return (
    <Row gap="xs" style={styles.suggestion}>
      <Column isFlexible>
        <Text variant="title">{term}</Text>
        <Text variant="small" color="secondaryText">
          {getText('workspaces.suggestionOrigin', {text: replacedText, count: correctionCount})}
        </Text>
      </Column>
      <IconButton
        icon="close"
        color="secondaryText"
        label={getText('workspaces.dismissTerm', {term})}
        isDisabled={dismissal.isPending}
        onPress={() => dismissal.mutate(id)}
      />
      <IconButton
        icon="plus"
        color="info"
        background="infoContainer"
        label={getText('workspaces.addTerm', {term})}
        onPress={onAdd}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  terms: {minHeight: 160},
  suggestion: {paddingVertical: SPACING.sm, paddingLeft: SPACING.lg, paddingRight: SPACING.md},
});
