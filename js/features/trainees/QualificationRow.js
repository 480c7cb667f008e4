import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {Column, Icon, Row, Text, Touchable} from '../../base/components';
import {SPACING} from '../../base/theme';
import {StatusChips} from './statuses';

/** One person's status on one SOP. It opens the result when `opensResult` is true, and otherwise the assessment. */
export function QualificationRow({qualification, leading, title, subtitle, opensResult}) {
  const navigation = useNavigation();
  const {assessmentId, attemptId} = qualification;

  function openRow() {
    if (opensResult && attemptId) {
      navigation.navigate('Result', {attemptId});
    } else {
      navigation.navigate('Assessment', {assessmentId});
    }
  }

  return (
    <Touchable onPress={openRow} style={styles.row}>
      {leading}
      <Column isFlexible>
        <Text variant="title" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="small" color="secondaryText" numberOfLines={2}>
          {subtitle}
        </Text>
        <Row gap="xs" isWrapping style={styles.chips}>
          <StatusChips qualification={qualification} />
        </Row>
      </Column>
      <Icon name="chevron-right" color="secondaryText" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: 14, paddingRight: SPACING.sm},
  chips: {paddingTop: 6},
});
