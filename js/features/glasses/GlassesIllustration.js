import {View} from 'react-native';
import Svg, {Circle, Ellipse, G, Path} from 'react-native-svg';
import {useTheme} from '../../base/theme';

const LEFT_LENS = 'M44 56h52a10 10 0 0 1 10 11l-2 15a24 24 0 0 1-24 21H64a24 24 0 0 1-24-20l-3-19a7 7 0 0 1 7-8z';
const LEFT_TEMPLE = 'M27 58l27-29a12 12 0 0 1 16-1l5 5';
const MIRROR_TRANSFORM = 'translate(240 0) scale(-1 1)';

/** Camera glasses. `isRecording` turns their light on; `isDimmed` draws them as disconnected. */
export function GlassesIllustration({width = 220, isRecording = false, isDimmed = false}) {
  const {colors} = useTheme();
  const frameColor = isDimmed ? colors.secondaryText : colors.primary;
  const half = (
    <G stroke={frameColor} strokeLinecap="round" strokeLinejoin="round">
      <Path d={LEFT_TEMPLE} fill="none" strokeWidth={6} strokeOpacity={0.45} />
      <Path d={LEFT_LENS} fill={colors.surface} strokeWidth={8} />
      <Path d="M106 68q7-6 14-6" fill="none" strokeWidth={7} />
      <Circle cx={31} cy={63} r={12} fill={frameColor} />
    </G>
  );

  return (
    <View aria-hidden>
      <Svg width={width} height={(width * 140) / 240} viewBox="0 0 240 140">
        <Ellipse cx={120} cy={70} rx={108} ry={68} fill={isDimmed ? colors.neutralContainer : colors.infoContainer} />
        {half}
        <G transform={MIRROR_TRANSFORM}>{half}</G>
        <Path
          d="M56 82l14-14M68 88l8-8M152 82l14-14M164 88l8-8"
          stroke={frameColor}
          strokeOpacity={0.35}
          strokeWidth={4}
          strokeLinecap="round"
        />
        <Circle cx={31} cy={63} r={7} fill={colors.media} />
        <Circle cx={33} cy={61} r={2} fill={colors.onMedia} />
        {isRecording && <Circle cx={209} cy={63} r={19} fill={colors.recording} fillOpacity={0.3} />}
        <Circle cx={209} cy={63} r={isRecording ? 8 : 5} fill={isRecording ? colors.recording : colors.action} />
      </Svg>
    </View>
  );
}
