import {StyleSheet} from 'react-native';
import {SPACING} from '../theme';
import {Button} from './Button';
import {IconButton} from './IconButton';
import {useIsNarrow} from './useIsNarrow';

/** The orange add button of a TabHeader. On a narrow screen, and with `isIconOnly`, `label` is only its name. */
export function AddButton({isIconOnly, ...buttonProps}) {
  return useIsNarrow() || isIconOnly ? (
    <IconButton icon="plus" color="onAction" background="action" {...buttonProps} />
  ) : (
    <Button icon="plus" variant="action" size="compact" style={styles.button} {...buttonProps} />
  );
}

const styles = StyleSheet.create({button: {paddingRight: SPACING.lg}});
