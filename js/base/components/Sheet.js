import {ScrollView, View} from 'react-native';
import {useSafeAreaFrame, useSafeAreaInsets} from 'react-native-safe-area-context';
import {useLocale} from '../i18n';
import {usePlatform} from '../platform/PlatformContext';
import {createStyles, RADIUS, SPACING} from '../theme';
import {IconButton} from './IconButton';
import {Overlay, OverlayTitle} from './Overlay';

/**
 * A bottom sheet. It renders in a portal, outside its screen's navigation context: pass navigation in as callbacks,
 * and keep the state of an input in a component inside the sheet. `footer` stays under the content that scrolls.
 */
export function Sheet({isVisible, onClose, title, hasPadding = true, footer, children}) {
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
            contentContainerStyle={[
              hasPadding && styles.padded,
              {paddingBottom: footer ? SPACING.sm : bottom + SPACING.lg},
            ]}
          >
            {children}
          </ScrollView>
          {footer ? <View style={[styles.footer, {paddingBottom: Math.max(bottom, SPACING.md)}]}>{footer}</View> : null}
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
  footer: {paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, borderTopWidth: 1, borderTopColor: colors.outline},
  padded: {gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs},
}));
