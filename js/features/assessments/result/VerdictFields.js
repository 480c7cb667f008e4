import {useController} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import {Banner, Button, Card, Chip, Text} from '../../../base/components';
import {useLocale} from '../../../base/i18n';
import {SPACING} from '../../../base/theme';
import {Caution} from '../../sops/Caution';
import {StepHeading} from './StepHeading';
import {VerdictPicker} from './VerdictPicker';

/** Returns the default values of VerdictFields: `{verdicts: {[stepId]: ''}}`. */
export function createVerdictValues(steps) {
  return {verdicts: Object.fromEntries(steps.map((step) => [step.id, '']))};
}

/** Returns the API's `[{stepId, verdict}]` for the values of VerdictFields. */
export function parseVerdictValues({verdicts}) {
  return Object.entries(verdicts).map(([stepId, verdict]) => ({stepId, verdict}));
}

/** A required verdict for each of `steps`. `hasDetails` adds each step's detail and caution. */
export function VerdictFields({form, steps, hasDetails}) {
  const {getText} = useLocale();

  function markRemainingSteps() {
    for (const name of steps.map(({id}) => `verdicts.${id}`).filter((fieldName) => !form.getValues(fieldName))) {
      form.setValue(name, 'done', {shouldDirty: true, shouldValidate: true});
    }
  }

  return (
    <>
      {steps.map((step, index) => (
        <StepVerdictField key={step.id} control={form.control} step={step} index={index} hasDetails={hasDetails} />
      ))}
      <Button
        label={getText('assessments.manual.markRestDone')}
        icon="check-all"
        variant="tonal"
        onPress={markRemainingSteps}
      />
    </>
  );
}

/** `errors` are the form's. */
export function MissingVerdictsBanner({errors}) {
  const {getText} = useLocale();
  const count = Object.keys(errors.verdicts ?? {}).length;
  return count > 0 && <Banner isAlert tone="error" message={getText('assessments.manual.missingCount', {count})} />;
}

function StepVerdictField({control, step, index, hasDetails}) {
  const {getText} = useLocale();
  const {field, fieldState} = useController({control, name: `verdicts.${step.id}`, rules: {required: true}});
  return (
    <Card style={styles.card}>
      <StepHeading index={index} title={step.title} />
      {step.isCritical && (
        <Chip tone="error" icon="alert-octagon-outline" label={getText('assessments.evidence.critical')} />
      )}
      {hasDetails && step.detail ? (
        <Text variant="small" color="secondaryText">
          {step.detail}
        </Text>
      ) : null}
      {hasDetails && step.caution ? <Caution text={step.caution} /> : null}
      <VerdictPicker label={step.title} value={field.value} onChange={field.onChange} />
      {fieldState.error && (
        <Text variant="small" color="error">
          {getText('assessments.manual.verdictRequired')}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({card: {gap: 10, padding: 14, paddingTop: SPACING.md}});
