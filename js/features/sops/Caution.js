import {View} from 'react-native';
import {Icon, Text} from '../../base/components';
import {useLocale} from '../../base/i18n';
import {createStyles, FONTS, RADIUS, SPACING} from '../../base/theme';

export function Caution({text, isLarge = false}) {
  const styles = useStyles();
  const {getText} = useLocale();
  return (
    <View style={[styles.box, isLarge && styles.large]}>
      <Icon name="alert" size={isLarge ? 24 : 18} color="warning" />
      <Text
        aria-label={getText('sops.detail.cautionLabel', {text})}
        variant={isLarge ? 'large' : 'small'}
        color="warning"
        style={styles.text}
      >
        {text}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  box: {
    flexDirection: 'row',
    gap: SPACING.sm,
    padding: 10,
    borderRadius: RADIUS.field,
    backgroundColor: colors.warningContainer,
  },
  large: {gap: SPACING.md, padding: 14},
  text: {flex: 1, fontFamily: FONTS.medium},
}));
