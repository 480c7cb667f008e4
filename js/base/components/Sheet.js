import {ScrollView, View} from 'react-native';
import {useSafeAreaFrame, useSafeAreaInsets} from 'react-native-safe-area-context';
import {useLocale} from '../i18n';
import {usePlatform} from '../platform/PlatformContext';
import {createStyles, RADIUS, SPACING} from '../theme';
import {IconButton} from './IconButton';
import {Overlay, OverlayTitle} from './Overlay';

/**
 * A bottom sheet. It renders in a portal, outside its screen's navigation context: pass navigation in as callbacks,
 * and keep the state of an input in a component inside the sheet.
 */
export function Sheet({isVisible, onClose, title, hasPadding = true, children}) {
  const styles = useStyles();
  const {AvoidingView} = usePlatform().keyboard;
  const {height} = useSafeAreaFrame();
  const {top, bottom} = useSafeAreaInsets();
  const {getText} = useLocale();
  if (!isVisible) {
    return null;
  }
  return (
    <Overlay
      onDismiss={onClose}
      maxHeight={height - top - SPACING.lg}
      style={styles.wrapper}
      contentStyle={styles.sheet}
    >
      <AvoidingView behavior="padding" automaticOffset style={styles.shrinkable}>
        <View role="dialog" aria-modal aria-label={title} style={styles.shrinkable}>
          <View style={styles.titleRow}>
            <OverlayTitle numberOfLines={3} style={styles.title}>
              {title}
            </OverlayTitle>
            <IconButton icon="close" color="secondaryText" label={getText('common.close')} onPress={onClose} />
          </View>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[hasPadding && styles.padded, {paddingBottom: bottom + SPACING.lg}]}
          >
            {children}
          </ScrollView>
        </View>
      </AvoidingView>
    </Overlay>
  );
}

const useStyles = createStyles((colors) => ({
  wrapper: {justifyContent: 'flex-end', marginBottom: 0},
  sheet: {
    backgroundColor: colors.surface,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  shrinkable: {flexShrink: 1},
  titleRow: {flexDirection: 'row', alignItems: 'center', paddingLeft: 16, paddingRight: 4, paddingTop: SPACING.md},
  title: {flex: 1},
  padded: {gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs},
}));
