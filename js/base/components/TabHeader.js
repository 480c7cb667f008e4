import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStyles, SPACING, TARGET_SIZE} from '../theme';
import {FocusedStatusBar} from './FocusedStatusBar';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

/**
 * The teal header of a tab: the title and `subtitle`, `actions` beside them, and `children` (search, filters) below.
 * With `titleAction` (`{hint, onPress}`) the title is a button that opens a menu.
 */
export function TabHeader({title, subtitle, titleAction, actions, children}) {
  const styles = useStyles();
  const {top} = useSafeAreaInsets();
  const Titles = titleAction ? Touchable : View;
  const buttonProps = titleAction && {onPress: titleAction.onPress, accessibilityHint: titleAction.hint};
  return (
    <View style={[styles.header, {paddingTop: top + SPACING.sm}]}>
      <FocusedStatusBar isOnDark />
      <View style={styles.row}>
        <Titles style={styles.titles} {...buttonProps}>
          <View style={styles.titleRow}>
            <Text
              variant={titleAction ? 'heading' : 'screenTitle'}
              color="onHeader"
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
              style={styles.title}
            >
              {title}
            </Text>
            {titleAction && <Icon name="chevron-down" color="onHeader" />}
          </View>
          {subtitle ? (
            <Text variant="caption" color="onHeader" maxFontSizeMultiplier={1.5}>
              {subtitle}
            </Text>
          ) : null}
        </Titles>
        {actions}
      </View>
      {children}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  header: {backgroundColor: colors.header, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md, gap: SPACING.sm},
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  titles: {flex: 1, justifyContent: 'center', minHeight: TARGET_SIZE.regular},
  titleRow: {flexDirection: 'row', alignItems: 'center', gap: SPACING.xs},
  title: {flexShrink: 1},
}));
