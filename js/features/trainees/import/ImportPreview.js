import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {FlatList, StyleSheet} from 'react-native';
import {importTrainees} from '../../../base/api/trainees';
import {
  Banner,
  Button,
  Chip,
  Column,
  ErrorBanner,
  Icon,
  Row,
  Screen,
  SectionTitle,
  Text,
  TitleBar,
  Touchable,
  useConfirm,
} from '../../../base/components';
import {useLocale} from '../../../base/i18n';
import {SPACING} from '../../../base/theme';
import {CardRow} from '../CardRow';
import {useTrainingRequest} from '../queries';
import {GroupFields, LanguageField, parseGroupValues} from '../traineeFields';
import {countRows, hasProblem, listImportItems, updateRow} from './importRows';
import {ImportRowSheet} from './ImportRowSheet';

const NOTES_BY_ERROR_CODE = {
  invalid_email: 'email_invalid',
  external_id_in_use: 'external_id_repeated',
  trainee_name_ambiguous: 'name_ambiguous',
};

/** The people that the server read, to correct and then import. `onChangeRows(null)` returns to the source. */
export function ImportPreview({rows, groupName, onChangeRows, onImported}) {
  const {getText} = useLocale();
  const confirmAction = useConfirm();
  const [editedRow, setEditedRow] = useState(null);
  const [hasCorrections, setHasCorrections] = useState(false);
  const form = useForm({defaultValues: {groups: groupName ? [groupName] : [], newGroup: '', language: null}});
  const counts = countRows(rows);

  const importing = useMutation({
    mutationFn: useTrainingRequest((api, values) =>
      importTrainees(api, {
        items: listImportItems(rows),
        groups: parseGroupValues(values),
        language: values.language ?? undefined,
      }),
    ),
    onSuccess({traineeIds, ...totals}) {
      const traineesById = new Map(traineeIds.map((id, index) => [id, {id, name: rows[index].name}]));
      onImported({...totals, trainees: [...traineesById.values()]});
    },
    onError({code, body}) {
      if (code in NOTES_BY_ERROR_CODE) {
        onChangeRows(updateRow(rows, rows[body.index].id, {note: NOTES_BY_ERROR_CODE[code]}));
      }
    },
  });

  function applyCorrection(correctedRows) {
    setEditedRow(null);
    setHasCorrections(true);
    importing.reset();
    onChangeRows(correctedRows.length > 0 ? correctedRows : null);
  }

  async function returnToSource() {
    const question = {
      title: getText('common.discardTitle'),
      message: getText('common.discardMessage'),
      confirmLabel: getText('common.discard'),
      cancelLabel: getText('common.keepEditing'),
      isDestructive: true,
    };
    if (!hasCorrections || (await confirmAction(question))) {
      onChangeRows(null);
    }
  }

  const footer = (
    <>
      {counts.problemCount > 0 ? (
        <Banner
          tone="error"
          icon="alert-circle-outline"
          message={getText('trainees.import.problemCount', {count: counts.problemCount})}
          action={{label: getText('trainees.import.correct'), onPress: () => setEditedRow(rows.find(hasProblem))}}
        />
      ) : (
        <ErrorBanner error={importing.error} />
      )}
      <Button
        label={getText('trainees.import.submit', {count: rows.length})}
        isDisabled={counts.problemCount > 0}
        isLoading={importing.isPending}
        onPress={form.handleSubmit((values) => importing.mutate(values))}
      />
    </>
  );
  return (
    <Screen
      header={<TitleBar title={getText('trainees.import.previewTitle')} onBack={returnToSource} />}
      footer={footer}
      isScrollable={false}
    >
      <FlatList
        data={rows}
        renderItem={({item, index}) => (
          <CardRow index={index} count={rows.length}>
            <PreviewRow row={item} isDisabled={importing.isPending} onPress={() => setEditedRow(item)} />
          </CardRow>
        )}
        ListHeaderComponent={<PreviewHeader control={form.control} {...counts} />}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
      />
      {editedRow && (
        <ImportRowSheet
          row={editedRow}
          onSave={(changes) => applyCorrection(updateRow(rows, editedRow.id, {...changes, note: null}))}
          onRemove={() => applyCorrection(rows.filter(({id}) => id !== editedRow.id))}
          onClose={() => setEditedRow(null)}
        />
      )}
    </Screen>
  );
}

function PreviewHeader({control, newCount, existingCount}) {
  const {getText} = useLocale();
  return (
    <Column gap="md" style={styles.header}>
      <Row gap="xs" isWrapping>
        <Chip
          tone="success"
          icon="account-plus-outline"
          label={getText('trainees.import.newCount', {count: newCount})}
        />
        {existingCount > 0 && (
          <Chip icon="account-check-outline" label={getText('trainees.import.existingCount', {count: existingCount})} />
        )}
      </Row>
      <LanguageField control={control} />
      <GroupFields control={control} />
      <SectionTitle>{getText('trainees.import.rowsTitle')}</SectionTitle>
    </Column>
  );
}

function PreviewRow({row, ...touchableProps}) {
  const {getText} = useLocale();
  const {name, email, externalId, groups, note} = row;
  const details = [email, externalId, ...groups].filter(Boolean).join(' · ');
  return (
    <Touchable style={styles.row} {...touchableProps}>
      <Column isFlexible>
        <Text variant="title" numberOfLines={2}>
          {name || '—'}
        </Text>
        {details !== '' && (
          <Text variant="small" color="secondaryText" numberOfLines={2}>
            {details}
          </Text>
        )}
        {note && (
          <Chip
            tone={hasProblem(row) ? 'error' : 'neutral'}
            icon={hasProblem(row) ? 'alert-circle-outline' : 'account-check-outline'}
            label={getText(`trainees.import.note.${note}`)}
            style={styles.note}
          />
        )}
      </Column>
      <Icon name="pencil-outline" size={20} color="secondaryText" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  list: {padding: SPACING.lg, paddingTop: SPACING.sm},
  header: {paddingBottom: SPACING.sm},
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md, minHeight: 56, padding: 14},
  note: {marginTop: 6},
});
