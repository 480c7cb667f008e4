import {StyleSheet} from 'react-native';
import {Row, Text} from '../../../base/components';
import {VerdictChip} from '../chips';

/** A step's number and title, with its verdict if it has one. */
export function StepHeading({index, title, verdict}) {
  return (
    <Row isWrapping style={styles.heading}>
      <Text variant="title" style={styles.title}>{`${index + 1}. ${title}`}</Text>
      {verdict && <VerdictChip verdict={verdict} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: {alignItems: 'flex-start', rowGap: 4},
  title: {flexGrow: 1, flexBasis: 150},
});
