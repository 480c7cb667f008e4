import {Modal, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useLocale} from '../../i18n';
import {createStyles, SPACING} from '../../theme';
import {IconButton} from '../IconButton';

/** Covers the screen with `children`. The app is locked to portrait, so a landscape video is rotated to fill it. */
export function FullScreenModal({isLandscape, onClose, children}) {
  const styles = useStyles();
  const {getText} = useLocale();
  const {width, height} = useWindowDimensions();
  const {top, bottom} = useSafeAreaInsets();
  const safeHeight = height - top - bottom;
  const isRotated = isLandscape && safeHeight > width;
  return (
    <Modal statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <View style={[styles.backdrop, {paddingTop: top, paddingBottom: bottom}]}>
        <View style={isRotated ? [styles.rotated, {width: safeHeight, height: width}] : {width, height: safeHeight}}>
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
