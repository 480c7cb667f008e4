import {Chip, Row, Text} from '../../../base/components';
import {useLocale} from '../../../base/i18n';
import {createStyles, SPACING} from '../../../base/theme';
import {VERDICT_STYLES} from '../outcomes';

const BASIS_CHIPS = {
  said_and_seen: {icon: 'eye-check-outline', labelKey: 'assessments.evidence.saidAndSeen'},
  said_only: {icon: 'microphone-outline', labelKey: 'assessments.evidence.saidOnly'},
  seen_only: {icon: 'eye-outline', labelKey: 'assessments.evidence.seenOnly'},
  declined: {icon: 'comment-remove-outline', labelKey: 'assessments.evidence.declined'},
};

/** What a verdict rests on: its comment, the trainee's words, and its flags. */
export function Evidence({stepResult}) {
  const styles = useStyles();
  const {getText} = useLocale();
  const {verdict, comment, originalVerdict, originalComment, evidence, needsReview, isCritical} = stepResult;
  const basisChip = BASIS_CHIPS[evidence.basis];
  const isChanged = originalVerdict !== null && (originalVerdict !== verdict || originalComment !== comment);
  const changeText =
    isChanged &&
    getText(originalComment ? 'assessments.evidence.changed' : 'assessments.evidence.changedWithoutComment', {
      verdict: getText(VERDICT_STYLES[originalVerdict].labelKey),
      comment: originalComment,
    });
  return (
    <>
      {[comment, changeText].filter(Boolean).map((text) => (
        <Text key={text} variant="small" color="secondaryText">
          {text}
        </Text>
      ))}
      {evidence.quote && !comment.toLowerCase().includes(evidence.quote.toLowerCase()) ? (
        <Text variant="small" style={styles.quote}>
          {getText('assessments.evidence.quote', {quote: evidence.quote})}
        </Text>
      ) : null}
      {(needsReview || isCritical || basisChip) && (
        <Row gap="xs" isWrapping>
          {needsReview && (
            <Chip tone="warning" icon="help-circle-outline" label={getText('assessments.evidence.check')} />
          )}
          {isCritical && (
            <Chip tone="error" icon="alert-octagon-outline" label={getText('assessments.evidence.critical')} />
          )}
          {basisChip && <Chip icon={basisChip.icon} label={getText(basisChip.labelKey)} />}
        </Row>
      )}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  quote: {paddingLeft: SPACING.sm, borderLeftWidth: 3, borderLeftColor: colors.outline},
}));
