import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStyles, SPACING, TARGET_SIZE} from '../theme';
import {FocusedStatusBar} from './FocusedStatusBar';
import {Text} from './Text';

/** The teal header of a tab: the title, `actions` beside it, and `children` (search, filters) below. */
export function TabHeader({title, actions, children}) {
  const styles = useStyles();
  const {top} = useSafeAreaInsets();
  return (
    <View style={[styles.header, {paddingTop: top + SPACING.sm}]}>
      <FocusedStatusBar isOnDark />
      <View style={styles.titleRow}>
        <Text variant="screenTitle" color="onHeader" maxFontSizeMultiplier={1.3}>
          {title}
        </Text>
        {actions}
      </View>
      {children}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  header: {backgroundColor: colors.header, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md, gap: SPACING.sm},
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    minHeight: TARGET_SIZE.regular,
  },
}));
