import {StyleSheet} from 'react-native';
import {Column, Icon, IconButton, Row, Text, Touchable} from '../../../base/components';
import {formatDuration, useLocale} from '../../../base/i18n';
import {SPACING, TARGET_SIZE} from '../../../base/theme';
import {containsSentence, getInsertionField, insertSentence, listSpokenSentences} from './narration';
import {canSplitStep} from './stepOperations';

const HEADING_KEYS = {
  title: 'sops.check.insertIntoTitle',
  detail: 'sops.check.insertIntoDetail',
  caution: 'sops.check.insertIntoCaution',
};

/**
 * What was said during the clip of `step`. A tap passes the insertion of a sentence to `onChange(changes)`.
 * With `onSplit(sentence)`, each later sentence can start a new step.
 */
export function SpokenSentences({transcript, step, focusedField, onChange, onSplit}) {
  const {getText} = useLocale();
  const sentences = listSpokenSentences(transcript, step);
  const field = getInsertionField(step, focusedField);
  if (sentences.length === 0) {
    return null;
  }

  function renderSentence(sentence, index) {
    const {startSec, text} = sentence;
    const isInserted = field !== 'title' && containsSentence(step, text);
    return (
      <Row key={startSec} gap="xs">
        <Touchable
          aria-label={getText('sops.check.insertSentence', {text})}
          disabled={isInserted}
          onPress={() => onChange(insertSentence(step, field, text))}
          style={styles.sentence}
        >
          <Icon
            name={isInserted ? 'check' : 'plus-circle-outline'}
            size={20}
            color={isInserted ? 'success' : 'primary'}
          />
          <Text variant="small" color={isInserted ? 'secondaryText' : 'text'} style={styles.text}>
            {text}
          </Text>
        </Touchable>
        {onSplit && index > 0 && canSplitStep(step, startSec) && (
          <IconButton
            icon="call-split"
            color="secondaryText"
            label={getText('sops.check.splitAtSentence', {time: formatDuration(startSec)})}
            onPress={() => onSplit(sentence)}
          />
        )}
      </Row>
    );
  }

  return (
    <Column style={styles.list}>
      <Text variant="caption" color="secondaryText">
        {getText(HEADING_KEYS[field])}
      </Text>
      {sentences.map(renderSentence)}
    </Column>
  );
}

const styles = StyleSheet.create({
  list: {paddingTop: SPACING.xs, paddingLeft: SPACING.xs},
  sentence: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: TARGET_SIZE.regular,
    paddingVertical: SPACING.xs,
  },
  text: {flex: 1},
});
