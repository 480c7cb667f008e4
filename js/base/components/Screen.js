import {useState} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {usePlatform} from '../platform/PlatformContext';
import {createStyles, SPACING} from '../theme';

/**
 * A screen's frame: `header`, the content, and a `footer` bar that stays above the keyboard and the home bar.
 * The content scrolls, with the screen margin and card gap, unless `isScrollable` is false (for lists).
 */
export function Screen({header, footer, isScrollable = true, contentStyle, refreshControl, children}) {
  const styles = useStyles();
  const {AvoidingView, AwareScrollView} = usePlatform().keyboard;
  const {bottom, left, right} = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const footerPadding = Math.max(bottom, SPACING.md);
  // The keyboard covers the home bar, so the footer's room for it goes behind the keyboard.
  const coveredHeight = footerPadding - SPACING.md;
  return (
    <View style={[styles.screen, {paddingLeft: left, paddingRight: right}]}>
      {header}
      {isScrollable ? (
        <AwareScrollView
          bottomOffset={SPACING.xl + (footer ? footerHeight - coveredHeight : 0)}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          contentContainerStyle={[styles.content, {paddingBottom: SPACING.lg + (footer ? 0 : bottom)}, contentStyle]}
        >
          {children}
        </AwareScrollView>
      ) : (
        <View style={[styles.fixedContent, contentStyle]}>{children}</View>
      )}
      {footer ? (
        <AvoidingView behavior="position" keyboardVerticalOffset={-coveredHeight}>
          <View
            onLayout={({nativeEvent}) => setFooterHeight(nativeEvent.layout.height)}
            style={[styles.footer, {paddingBottom: footerPadding}]}
          >
            {footer}
          </View>
        </AvoidingView>
      ) : null}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  screen: {flex: 1, backgroundColor: colors.background},
  content: {flexGrow: 1, padding: SPACING.lg, gap: SPACING.md},
  fixedContent: {flex: 1},
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderTopColor: colors.outline,
  },
}));
