import {Modal, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useLocale} from '../../i18n';
import {createStyles, SPACING} from '../../theme';
import {IconButton} from '../IconButton';

const MODAL_ORIENTATIONS = ['portrait', 'landscape'];

/** Covers the screen with `children`. While the window is in portrait, a landscape video is rotated to fill it. */
export function FullScreenModal({isLandscape, onClose, children}) {
  const styles = useStyles();
  const {getText} = useLocale();
  const window = useWindowDimensions();
  const {top, right, bottom, left} = useSafeAreaInsets();
  const width = window.width - left - right;
  const height = window.height - top - bottom;
  const isRotated = isLandscape && height > width;
  const padding = {paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left};
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={MODAL_ORIENTATIONS}
      aria-label={getText('sops.video.fullScreen')}
      onRequestClose={onClose}
    >
      <View style={[styles.backdrop, padding]}>
        <View style={isRotated ? [styles.rotated, {width: height, height: width}] : {width, height}}>
          {children}
          <IconButton
            icon="close"
            color="onMedia"
            background="mediaOverlay"
            label={getText('common.close')}
            onPress={onClose}
            style={styles.close}
          />
        </View>
      </View>
    </Modal>
  );
}

const useStyles = createStyles((colors) => ({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.media,
    overflow: 'hidden',
  },
  rotated: {transform: [{rotate: '90deg'}]},
  close: {position: 'absolute', top: SPACING.sm, right: SPACING.sm},
}));
