import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import {previewImport} from '../../../base/api/trainees';
import {Banner, Button, EmptyState, FormField, Screen, Text, TitleBar, useDiscardGuard} from '../../../base/components';
import {useLocale} from '../../../base/i18n';
import {useServices} from '../../../base/ServicesContext';
import {ProGate} from '../ProGate';
import {ImportPreview} from './ImportPreview';
import {createRows} from './importRows';

const MAX_FILE_BYTES = 1024 * 1024;

/** Optional params: the list's `text`, the `groupName` that everyone joins, and `sops` to assign afterwards. */
export function ImportScreen({navigation, route: {params}}) {
  const {getText} = useLocale();
  return (
    <ProGate title={getText('trainees.import.title')}>
      <ImportSteps {...params} navigation={navigation} />
    </ProGate>
  );
}

function ImportSteps({text = '', groupName, sops, navigation}) {
  const sourceForm = useForm({defaultValues: {text}});
  const [rows, setRows] = useState(null);
  const [summary, setSummary] = useState(null);
  const hasTypedText = sourceForm.formState.isDirty;
  useDiscardGuard(!summary && (rows !== null || hasTypedText));

  if (summary) {
    return (
      <ImportSummary
        summary={summary}
        onAssign={() => navigation.replace('Assign', {trainees: summary.trainees, sops})}
        onClose={() => navigation.goBack()}
      />
    );
  }
  if (rows) {
    return <ImportPreview rows={rows} groupName={groupName} onChangeRows={setRows} onImported={setSummary} />;
  }
  return <ImportSource form={sourceForm} onPreview={(preview) => setRows(createRows(preview))} />;
}

/** Resolves with the bytes of the file that the user picks, or with null. */
async function readPickedFile(documents) {
  const file = await documents.pickFile();
  if (file?.size > MAX_FILE_BYTES) {
    throw Object.assign(new Error(`file size ${file.size} exceeds ${MAX_FILE_BYTES}`), {code: 'import_too_large'});
  }
  return file && file.readBytes();
}

function ImportSource({form, onPreview}) {
  const {getText, getErrorText} = useLocale();
  const {api, platform} = useServices();
  const {mutate, variables, isPending, error} = useMutation({
    async mutationFn({text}) {
      const content = text ?? (await readPickedFile(platform.documents));
      return content && previewImport(api, content);
    },
    onSuccess: (preview) => preview && onPreview(preview),
  });

  const footer = (
    <>
      {error && (
        <Banner
          isAlert
          tone="error"
          icon="alert-circle-outline"
          message={getErrorText(error)}
          detail={error.body?.line && getText('trainees.import.errorLine', {number: error.body.line})}
        />
      )}
      <Button
        label={getText('trainees.import.preview')}
        isDisabled={isPending}
        isLoading={isPending && Boolean(variables.text)}
        onPress={form.handleSubmit((values) => mutate(values))}
      />
    </>
  );
  return (
    <Screen header={<TitleBar isModal title={getText('trainees.import.title')} />} footer={footer}>
      <Text color="secondaryText">{getText('trainees.import.introduction')}</Text>
      <Button
        label={getText('trainees.import.chooseFile')}
        icon="file-delimited-outline"
        variant="tonal"
        isDisabled={isPending}
        isLoading={isPending && !variables.text}
        onPress={() => mutate({text: null})}
      />
      <FormField
        control={form.control}
        name="text"
        label={getText('trainees.import.list')}
        hint={getText('trainees.import.listHint')}
        rules={{validate: (text) => text.trim() !== '' || getText('trainees.import.listRequired')}}
        multiline
        autoCapitalize="words"
        autoCorrect={false}
        inputStyle={styles.input}
      />
    </Screen>
  );
}

function ImportSummary({summary: {createdCount, existingCount}, onAssign, onClose}) {
  const {getText} = useLocale();
  const footer = (
    <>
      <Button label={getText('trainees.import.assign')} onPress={onAssign} />
      <Button label={getText('common.done')} variant="text" size="compact" onPress={onClose} />
    </>
  );
  return (
    <Screen header={<TitleBar isModal title={getText('trainees.import.title')} />} footer={footer}>
      <EmptyState
        icon="account-multiple-check-outline"
        tone="success"
        title={getText('trainees.import.added', {count: createdCount})}
        message={existingCount > 0 && getText('trainees.import.existing', {count: existingCount})}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({input: {height: 200}});
