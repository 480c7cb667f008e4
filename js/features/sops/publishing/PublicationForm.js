import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {Button, ChoiceRow, ErrorBanner, TextField} from '../../../base/components';
import {useLocale} from '../../../base/i18n';

const MAX_CHANGE_NOTE_LENGTH = 1000;

/**
 * The button of a sheet that publishes, under the change note and retraining option, which a first publication lacks.
 * `typedNote` is a ref of the sheet's owner, so that the note outlasts a tap beside the sheet, which closes it.
 */
export function PublicationForm({isFirstPublication, typedNote, error, onSubmit, ...buttonProps}) {
  const {getText} = useLocale();
  const [changeNote, setChangeNote] = useState(typedNote.current);
  const [requiresRetraining, setRequiresRetraining] = useState(false);

  function updateChangeNote(text) {
    typedNote.current = text;
    setChangeNote(text);
  }

  return (
    <>
      {!isFirstPublication && (
        <>
          <TextField
            label={getText('sops.publishing.changeNote')}
            value={changeNote}
            onChangeText={updateChangeNote}
            maxLength={MAX_CHANGE_NOTE_LENGTH}
          />
          <ChoiceRow
            role="checkbox"
            isChecked={requiresRetraining}
            label={getText('sops.publishing.retraining')}
            description={getText('sops.publishing.retrainingHint')}
            onPress={() => setRequiresRetraining(!requiresRetraining)}
            style={styles.option}
          />
        </>
      )}
      <ErrorBanner error={error} />
      <Button
        onPress={() => onSubmit({changeNote: changeNote.trim() || undefined, requiresRetraining})}
        {...buttonProps}
      />
    </>
  );
}

const styles = StyleSheet.create({option: {paddingHorizontal: 0, paddingVertical: 0}});
