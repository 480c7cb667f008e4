import {useNavigation} from '@react-navigation/native';
import {memo, useState} from 'react';
import uuid from 'react-native-uuid';
import {Button, Card, Column, IconButton, Row} from '../../../../base/components';
import {getClip} from '../../../../base/components/video';
import {useLocale} from '../../../../base/i18n';
import {createStyles, SPACING} from '../../../../base/theme';
import {StepFlags} from '../../StepFlags';
import {createFieldProps} from '../createFieldProps';
import {deleteStep, mergeWithNextStep, splitStepAtTime, updateStep} from '../draftsSlice';
import {InlineField} from '../InlineField';
import {convertToTitle} from '../narration';
import {getWrittenTitle, hasPlaceholderTitle} from '../placeholderTitle';
import {SpokenSentences} from '../SpokenSentences';
import {validateStep} from '../validation';
import {CheckCardHeader} from './CheckCardHeader';

/**
 * One step of SopCheckScreen. A flagged step, or one that was touched, is expanded to its empty fields and to what was
 * said. It never collapses again, which would move the fields under it while one of them is being tapped.
 */
export const CheckCard = memo((props) => {
  const {sop, step, number, transcript, frames = [], playback, isActive, isValidated, editDraft, onActivate} = props;
  const styles = useStyles();
  const navigation = useNavigation();
  const {getText} = useLocale();
  const [isExpanded, setIsExpanded] = useState(step.needsReview);
  const [focusedField, setFocusedField] = useState(null);
  const clip = getClip(step);
  const editStep = (createAction, payload) => editDraft(createAction, {stepId: step.id, ...payload});
  const changeStep = (changes) => editStep(updateStep, {changes});
  const openScreen = (routeName) => navigation.navigate(routeName, {sopId: sop.id, stepId: step.id});
  const values = {...step, title: getWrittenTitle(step)};
  const form = {values, errors: isValidated ? validateStep(step) : {}, onChange: changeStep, getText};

  function activateStep() {
    setIsExpanded(true);
    onActivate(step.id);
    if (clip) {
      playback.setClip(clip);
    }
  }

  function playClip() {
    activateStep();
    playback.play();
  }

  function bindField(field) {
    function handleFocus() {
      setFocusedField(field);
      if (!isActive) {
        activateStep();
      }
    }
    return {...createFieldProps(form, field), onFocus: handleFocus};
  }

  function splitAtSentence({startSec, text}) {
    editStep(splitStepAtTime, {timeSec: startSec, newId: uuid.v4(), newTitle: convertToTitle(text), frames});
  }

  function clearDetail() {
    setIsExpanded(true);
    editStep(updateStep, {changes: {detail: ''}, undoKind: 'cleared'});
  }

  const clearButton = step.detail !== '' && (
    <IconButton icon="close" color="secondaryText" label={getText('sops.check.clearDetail')} onPress={clearDetail} />
  );
  return (
    <Card
      testID="check-card"
      role="group"
      aria-label={getText('sops.editor.stepNumber', {number})}
      hasPadding={false}
      style={[styles.card, step.needsReview && styles.flagged, isActive && styles.active]}
    >
      <CheckCardHeader
        step={step}
        number={number}
        onPlay={playClip}
        onTrim={() => openScreen('StepClip')}
        onMerge={props.canMerge && (() => editStep(mergeWithNextStep))}
        onDelete={() => editStep(deleteStep)}
      />
      <Column gap="sm" style={styles.fields}>
        <InlineField
          label={getText('sops.editor.stepTitle')}
          variant="title"
          submitBehavior="blurAndSubmit"
          returnKeyType="done"
          {...bindField('title')}
        />
        {(isExpanded || step.detail !== '') && (
          <InlineField label={getText('sops.editor.stepDetail')} action={clearButton} {...bindField('detail')} />
        )}
        {(isExpanded || step.caution !== '') && (
          <InlineField label={getText('sops.editor.caution')} icon="alert" color="warning" {...bindField('caution')} />
        )}
        {isExpanded && (
          <SpokenSentences
            transcript={transcript}
            step={step}
            focusedField={focusedField}
            onChange={changeStep}
            onSplit={props.canSplit && splitAtSentence}
          />
        )}
        {isExpanded && (
          <Row isWrapping style={styles.footer}>
            <Column>
              <StepFlags step={step} isAuthor isAiDraft={sop?.isAiDraft} />
            </Column>
            {step.needsReview && !hasPlaceholderTitle(step) ? (
              <Button
                label={getText('sops.editor.looksRight')}
                icon="check"
                variant="tonal"
                size="compact"
                onPress={() => changeStep({needsReview: false})}
              />
            ) : (
              <Button
                label={getText('sops.check.openStep')}
                variant="text"
                size="compact"
                onPress={() => openScreen('StepEditor')}
              />
            )}
          </Row>
        )}
      </Column>
    </Card>
  );
});

const useStyles = createStyles((colors) => ({
  card: {borderWidth: 2, borderColor: 'transparent'},
  flagged: {borderColor: colors.action},
  active: {borderColor: colors.accent},
  fields: {paddingHorizontal: 10, paddingBottom: 10},
  footer: {justifyContent: 'space-between', rowGap: SPACING.xs},
}));
