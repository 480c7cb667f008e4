import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SPACING} from '../../theme';
import {Screen} from '../Screen';

/**
 * A screen built around a picture. In portrait, `stage` is between `header` and `children`; in landscape it takes the
 * whole height, with everything else beside it. It keeps its position in the tree, so rotating reloads no video.
 * `stageStyle` and `panelStyle` share out the height in portrait. Without a `stage`, `children` fill the screen.
 */
export function StageScreen({isLandscape, header, stage, footer, stageStyle, panelStyle, children}) {
  const {top, bottom} = useSafeAreaInsets();
  const sharedPanelStyle = isLandscape ? styles.sidePanel : panelStyle;
  return (
    <Screen
      header={!isLandscape && header}
      footer={!isLandscape && footer}
      isScrollable={false}
      contentStyle={isLandscape && [styles.row, {paddingBottom: bottom}]}
    >
      {stage ? <View style={isLandscape ? [styles.fill, {marginTop: top}] : stageStyle}>{stage}</View> : null}
      <View style={stage ? sharedPanelStyle : styles.fill}>
        {isLandscape && header}
        {children}
        {isLandscape && <View style={styles.sideFooter}>{footer}</View>}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  fill: {flex: 1},
  sidePanel: {width: '38%', minWidth: 280, maxWidth: 460},
  sideFooter: {gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm},
});
