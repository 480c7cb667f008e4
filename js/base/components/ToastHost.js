import {AccessibilityInfo, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import {createStyles, RADIUS, SHADOWS, SPACING} from '../theme';
import {Icon} from './Icon';
import {Text} from './Text';

const TOAST_ICONS = {success: 'check-circle-outline', info: 'information-outline', error: 'alert-circle-outline'};
const TOAST_CONFIG = {message: ({text1, props}) => <ToastMessage message={text1} type={props.type} />};

/** @param {'success' | 'info' | 'error'} [type] */
export function showToast(message, type = 'success') {
  Toast.show({type: 'message', text1: message, props: {type}, visibilityTime: type === 'success' ? 3000 : 6000});
  AccessibilityInfo.announceForAccessibility(message);
}

export function ToastHost() {
  const {top} = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} type="message" topOffset={top + 60} />;
}

function ToastMessage({message, type}) {
  const styles = useStyles();
  if (!message) {
    return null;
  }
  return (
    <View style={styles.toast}>
      <Icon name={TOAST_ICONS[type]} size={20} color="inversePrimary" />
      <Text variant="label" color="onInverseSurface" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    maxWidth: '92%',
    paddingHorizontal: SPACING.lg,
    paddingVertical: 14,
    borderRadius: RADIUS.field,
    backgroundColor: colors.inverseSurface,
    boxShadow: SHADOWS.raised,
  },
  message: {flexShrink: 1},
}));
