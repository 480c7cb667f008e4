import {View} from 'react-native';
import Svg, {Circle, Ellipse, G, Path, Rect} from 'react-native-svg';
import {Button, EmptyState} from '../../base/components';
import {useLocale} from '../../base/i18n';
import {COLORS, useTheme} from '../../base/theme';

const STEP_LINE_WIDTHS = [54, 38, 30];

export function EmptyLibrary({onRecord}) {
  const {getText} = useLocale();
  return (
    <EmptyState
      illustration={<RecordingIllustration />}
      title={getText('library.emptyTitle')}
      message={getText('library.emptyMessage')}
    >
      <Button label={getText('library.record')} icon="record-circle-outline" onPress={onRecord} />
    </EmptyState>
  );
}

function RecordingIllustration() {
  const {colors} = useTheme();
  return (
    <View aria-hidden>
      <Svg width={224} height={160} viewBox="0 0 224 160">
        <Ellipse cx={112} cy={80} rx={112} ry={80} fill={colors.infoContainer} />
        <Rect x={26} y={18} width={72} height={124} rx={14} fill={COLORS.light.primary} />
        <Rect x={32} y={26} width={60} height={86} rx={8} fill={COLORS.dark.primary} />
        <Path d="M53 55v28l24-14z" fill={colors.onHeader} />
        <Circle cx={62} cy={126} r={8} fill={colors.action} />
        {STEP_LINE_WIDTHS.map((lineWidth, index) => (
          <G key={lineWidth} transform={`translate(112 ${30 + 36 * index})`}>
            <Rect width={92} height={28} rx={8} fill={colors.surface} />
            <Circle cx={15} cy={14} r={7} fill={colors.accent} />
            <Rect x={28} y={11} width={lineWidth} height={6} rx={3} fill={colors.outline} />
          </G>
        ))}
      </Svg>
    </View>
  );
}
