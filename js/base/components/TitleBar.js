import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useLocale} from '../i18n';
import {SPACING} from '../theme';
import {FocusedStatusBar} from './FocusedStatusBar';
import {IconButton} from './IconButton';
import {Text} from './Text';

/** The bar of a stacked screen: Back (or Close with `isModal`), the title, and `actions` at the end. */
export function TitleBar({title, isModal = false, onBack, actions, buttonSize}) {
  const navigation = useNavigation();
  const {top} = useSafeAreaInsets();
  const {getText} = useLocale();
  return (
    <View style={[styles.bar, {paddingTop: top + SPACING.xs}]}>
      <FocusedStatusBar />
      <IconButton
        size={buttonSize}
        icon={isModal ? 'close' : 'arrow-left'}
        label={getText(isModal ? 'common.close' : 'common.back')}
        onPress={onBack ?? (() => navigation.goBack())}
      />
      <View style={styles.title}>
        {title ? (
          <Text variant="barTitle" numberOfLines={2} maxFontSizeMultiplier={1.4}>
            {title}
          </Text>
        ) : null}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.xs, paddingBottom: SPACING.xs},
  title: {flex: 1, paddingHorizontal: SPACING.sm},
});
