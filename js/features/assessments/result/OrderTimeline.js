import {StyleSheet, View} from 'react-native';
import {Card, Row, SectionTitle, Text} from '../../../base/components';
import {useLocale} from '../../../base/i18n';
import {SPACING, useTheme} from '../../../base/theme';
import {VERDICT_STYLES} from '../outcomes';
import {isUnconfirmed} from './stepResults';

// A longer procedure wraps into equal cells, because its durations would leave no room for the numbers.
const MAX_PROPORTIONAL_STEP_COUNT = 8;

/** The steps in the SOP's order, above the steps in the order in which the trainee did them. */
export function OrderTimeline({stepResults, workOrder}) {
  const {getText} = useLocale();
  const performedSteps = workOrder.map((id) => stepResults.find(({stepId}) => stepId === id));
  const isProportional = stepResults.length <= MAX_PROPORTIONAL_STEP_COUNT;
  if (performedSteps.length === 0) {
    return null;
  }
  return (
    <Card style={styles.card}>
      <SectionTitle hasPadding={false}>{getText('assessments.result.order')}</SectionTitle>
      <Lane
        label={getText('assessments.expert')}
        steps={stepResults}
        clipName="expertClip"
        isProportional={isProportional}
      />
      <Lane
        label={getText('assessments.trainee')}
        steps={performedSteps}
        clipName="traineeClip"
        isProportional={isProportional}
      />
    </Card>
  );
}

function Lane({label, steps, clipName, isProportional}) {
  const {colors} = useTheme();
  const getDurationSec = ({[clipName]: clip}) => (clip ? clip.endSec - clip.startSec : 1);
  return (
    <Row accessible role="img" aria-label={`${label}: ${steps.map(({index}) => index + 1).join(', ')}`} isWrapping>
      <Text variant="small" color="secondaryText" style={isProportional ? styles.label : styles.fullWidthLabel}>
        {label}
      </Text>
      <View style={styles.segments}>
        {steps.map((step) => {
          const tone = isUnconfirmed(step) ? 'neutral' : VERDICT_STYLES[step.verdict].tone;
          const segmentStyle = {
            backgroundColor: colors[`${tone}Container`],
            flexGrow: isProportional ? getDurationSec(step) : 0,
          };
          return (
            <View key={step.stepId} style={[styles.segment, segmentStyle]}>
              <Text
                variant="caption"
                color={tone}
                maxFontSizeMultiplier={1.2}
                style={step.verdict === 'missed' && styles.missed}
              >
                {step.index + 1}
              </Text>
            </View>
          );
        })}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING.sm},
  label: {minWidth: 72},
  fullWidthLabel: {width: '100%'},
  segments: {flexGrow: 1, flexBasis: 160, flexDirection: 'row', flexWrap: 'wrap', gap: 3},
  segment: {width: 22, height: 28, alignItems: 'center', justifyContent: 'center', borderRadius: 6},
  missed: {textDecorationLine: 'line-through'},
});
