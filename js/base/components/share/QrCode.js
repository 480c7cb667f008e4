import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {useLocale} from '../../i18n';
import {COLORS, RADIUS} from '../../theme';
import {createQrPath} from './createQrPath';

export const QR_CODE_SIZE = 200;

/** Dark on light in both themes, because many scanners cannot read an inverted code. */
export function QrCode({url}) {
  const {getText} = useLocale();
  const {path, size} = useMemo(() => createQrPath(url), [url]);
  return (
    <View accessible role="img" aria-label={getText('sops.share.qrCode')} style={styles.frame}>
      <Svg width={QR_CODE_SIZE} height={QR_CODE_SIZE} viewBox={`0 0 ${size} ${size}`}>
        <Path d={path} fill={COLORS.light.text} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {alignSelf: 'center', borderRadius: RADIUS.field, backgroundColor: COLORS.light.surface},
});
