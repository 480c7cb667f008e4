import {IconButton} from '../../base/components';
import {createStyles, TARGET_SIZE} from '../../base/theme';

/** A round button over the camera's picture, large enough for a gloved hand. */
export function RecorderButton({isActive = false, style, ...props}) {
  const styles = useStyles();
  return (
    <IconButton
      size={TARGET_SIZE.large}
      color={isActive ? 'onAction' : 'onMedia'}
      background={isActive ? 'action' : 'mediaOverlay'}
      style={[styles.outline, style]}
      {...props}
    />
  );
}

// The outline shows the button's extent against a dark picture.
const useStyles = createStyles((colors) => ({outline: {borderWidth: 1, borderColor: colors.mediaControl}}));
