import {StyleSheet} from 'react-native';
import {Button, IconButton, Row} from '../../../base/components';
import {TARGET_SIZE} from '../../../base/theme';

/** Back and Next step. `previous` and `next` are the props of each button; with `isCompact`, Back is an icon. */
export function StepButtons({previous, next, isCompact}) {
  return (
    <Row gap="md">
      {isCompact ? (
        <IconButton icon="arrow-left" color="info" background="infoContainer" size={TARGET_SIZE.large} {...previous} />
      ) : (
        <Button variant="outline" size="large" style={styles.previous} {...previous} />
      )}
      <Button size="large" style={styles.next} {...next} />
    </Row>
  );
}

const styles = StyleSheet.create({previous: {minWidth: 112}, next: {flex: 1}});
