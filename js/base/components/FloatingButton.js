import {StyleSheet} from 'react-native';
import {SPACING} from '../theme';
import {Button} from './Button';

/** The bottom padding that lets a list's last row scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = 96;

/** The orange add button of a tab. */
export function FloatingButton(buttonProps) {
  return <Button variant="action" icon="plus" style={styles.button} {...buttonProps} />;
}

const styles = StyleSheet.create({button: {position: 'absolute', right: SPACING.lg, bottom: SPACING.lg}});
