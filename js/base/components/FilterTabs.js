import {ScrollView, View} from 'react-native';
import {createStyles, RADIUS, SPACING, TARGET_SIZE} from '../theme';
import {Text} from './Text';
import {Touchable} from './Touchable';

/** The pills of a TabHeader. `tabs` are `{name, label}`. */
export function FilterTabs({tabs, selectedName, onSelect}) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.tabs}
    >
      {tabs.map(({name, label}) => (
        <Touchable
          key={name}
          role="tab"
          aria-selected={name === selectedName}
          onPress={() => onSelect(name)}
          style={styles.tab}
        >
          <View style={[styles.pill, name === selectedName && styles.selectedPill]}>
            <Text variant="label" color={name === selectedName ? 'header' : 'onHeader'} maxFontSizeMultiplier={1.5}>
              {label}
            </Text>
          </View>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  scroller: {flexGrow: 0, marginHorizontal: -SPACING.lg, marginVertical: -SPACING.xs},
  tabs: {gap: SPACING.sm, paddingHorizontal: SPACING.lg},
  tab: {minHeight: TARGET_SIZE.regular, minWidth: TARGET_SIZE.regular, justifyContent: 'center'},
  pill: {
    alignItems: 'center',
    paddingHorizontal: 14,
    paddingVertical: 7,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.headerControl,
  },
  selectedPill: {backgroundColor: colors.onHeader},
}));
