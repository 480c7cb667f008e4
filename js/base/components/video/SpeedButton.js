import {View} from 'react-native';
import {useLocale} from '../../i18n';
import {createStyles, RADIUS, TARGET_SIZE} from '../../theme';
import {Text} from '../Text';
import {Touchable} from '../Touchable';

const PLAYBACK_RATES = [1, 0.5, 0.25];

/** Shows `rate`, and cycles through PLAYBACK_RATES. It is drawn for a dark background. */
export function SpeedButton({rate, onChange, size = TARGET_SIZE.regular, style}) {
  const styles = useStyles();
  const {getText, language} = useLocale();
  const rateText = `${rate.toLocaleString(language)}×`;
  const isSlow = rate < 1;
  return (
    <Touchable
      aria-label={getText('sops.video.speed', {rate: rateText})}
      onPress={() => onChange(PLAYBACK_RATES[(PLAYBACK_RATES.indexOf(rate) + 1) % PLAYBACK_RATES.length])}
      style={[styles.button, {width: size, height: size}, style]}
    >
      <View style={[styles.pill, isSlow && styles.slow]}>
        <Text variant="caption" color={isSlow ? 'media' : 'onMedia'} maxFontSizeMultiplier={1} numberOfLines={1}>
          {rateText}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  button: {alignItems: 'center', justifyContent: 'center'},
  pill: {
    alignItems: 'center',
    minWidth: 36,
    padding: 2,
    borderWidth: 2,
    borderColor: colors.onMedia,
    borderRadius: RADIUS.pill,
  },
  slow: {backgroundColor: colors.onMedia},
}));
