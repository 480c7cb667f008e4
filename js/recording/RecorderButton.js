import {IconButton} from '../components';
import {TARGET_SIZE} from '../theme';

/** A round button over the camera's picture, large enough for a gloved hand. */
export function RecorderButton({isActive = false, ...props}) {
  return (
    <IconButton
      size={TARGET_SIZE.large}
      color={isActive ? 'onAction' : 'onMedia'}
      background={isActive ? 'action' : 'mediaOverlay'}
      {...props}
    />
  );
}
