import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {Banner, Card, ListRow, TextField} from '../../../base/components';
import {formatClip, getClip} from '../../../base/components/video';
import {formatDuration, useLocale} from '../../../base/i18n';
import {SHAPES} from './annotation/geometry';
import {createFieldProps} from './createFieldProps';
import {updateStep} from './draftsSlice';
import {getWrittenTitle, hasPlaceholderTitle} from './placeholderTitle';
import {SpokenSentences} from './SpokenSentences';
import {validateStep} from './validation';

/** A step's fields. It stays mounted between steps, so that the keyboard stays too. */
export function StepForm({sopId, step, draft, editDraft}) {
  const navigation = useNavigation();
  const {getText} = useLocale();
  const [focusedField, setFocusedField] = useState(null);
  const clip = getClip(step);
  const changeStep = (changes) => editDraft(updateStep, {stepId: step.id, changes});
  const openScreen = (routeName) => navigation.navigate(routeName, {sopId, stepId: step.id});
  const values = {...step, title: getWrittenTitle(step)};
  const form = {values, errors: draft.isValidated ? validateStep(step) : {}, onChange: changeStep, getText};
  const bindField = (field) => ({...createFieldProps(form, field), onFocus: () => setFocusedField(field)});

  return (
    <>
      <TextField
        label={getText('sops.editor.stepTitle')}
        autoFocus={step.title === ''}
        multiline
        submitBehavior="blurAndSubmit"
        returnKeyType="done"
        inputStyle={styles.shortInput}
        {...bindField('title')}
      />
      <TextField label={getText('sops.editor.stepDetail')} multiline {...bindField('detail')} />
      <TextField
        label={getText('sops.editor.caution')}
        placeholder={getText('sops.editor.cautionPlaceholder')}
        inputStyle={styles.shortInput}
        multiline
        {...bindField('caution')}
      />
      {step.needsReview && !hasPlaceholderTitle(step) && (
        <Banner
          icon="help-circle-outline"
          message={getText('sops.detail.checkWording')}
          action={{label: getText('sops.editor.looksRight'), onPress: () => changeStep({needsReview: false})}}
        />
      )}
      <Card hasPadding={false}>
        <ListRow
          icon="content-cut"
          label={getText('sops.editor.clip')}
          value={clip ? formatClip(clip) : getText('sops.editor.none')}
          onPress={() => openScreen('StepClip')}
        />
        <ListRow
          icon="image-outline"
          label={getText('sops.editor.image')}
          value={step.imageSec === null ? getText('sops.editor.none') : formatDuration(step.imageSec)}
          onPress={() => openScreen('StepImage')}
        />
        {step.imageSec !== null && (
          <ListRow
            icon="draw"
            label={getText('sops.annotation.title')}
            value={getText(step.annotation ? SHAPES[step.annotation.shape].key : 'sops.editor.none')}
            onPress={() => openScreen('StepAnnotation')}
          />
        )}
        <ListRow
          role="checkbox"
          aria-checked={step.isCritical}
          icon="alert-octagon-outline"
          label={getText('sops.editor.criticalStep')}
          description={getText('sops.editor.criticalHint')}
          trailingIcon={step.isCritical ? 'checkbox-marked' : 'checkbox-blank-outline'}
          onPress={() => changeStep({isCritical: !step.isCritical})}
        />
      </Card>
      <SpokenSentences
        transcript={draft.content.transcript}
        step={step}
        focusedField={focusedField}
        onChange={changeStep}
      />
    </>
  );
}

const styles = StyleSheet.create({shortInput: {minHeight: 56}});
