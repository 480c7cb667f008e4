import {View} from 'react-native';
import {Icon, Text, Touchable} from '../base/components';
import {useLocale} from '../base/i18n';
import {createStyles, FONTS, RADIUS, SPACING} from '../base/theme';

const TABS = {
  Library: {labelKey: 'common.libraryTab', icon: 'book-open-variant-outline', selectedIcon: 'book-open-variant'},
  Assessments: {labelKey: 'common.assessmentsTab', icon: 'clipboard-check-outline', selectedIcon: 'clipboard-check'},
  Settings: {labelKey: 'common.settingsTab', icon: 'cog-outline', selectedIcon: 'cog'},
};

export function TabBar({state, navigation, insets}) {
  const styles = useStyles();
  const {getText} = useLocale();
  return (
    <View role="tablist" style={[styles.bar, {paddingBottom: insets.bottom}]}>
      {state.routes.map(({key, name}, index) => {
        const {labelKey, icon, selectedIcon} = TABS[name];
        const isSelected = index === state.index;
        const color = isSelected ? 'info' : 'secondaryText';
        return (
          <Touchable
            key={key}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
              <Icon name={isSelected ? selectedIcon : icon} color={color} />
            </View>
            <Text
              variant="caption"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
              style={!isSelected && styles.label}
            >
              {getText(labelKey)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: {flexDirection: 'row', backgroundColor: colors.surface, borderTopWidth: 1, borderTopColor: colors.outline},
  tab: {flex: 1, alignItems: 'center', gap: 2, paddingVertical: SPACING.sm},
  indicator: {paddingHorizontal: 18, paddingVertical: SPACING.xs, borderRadius: RADIUS.pill},
  selectedIndicator: {backgroundColor: colors.infoContainer},
  label: {fontFamily: FONTS.medium},
}));
