import {StyleSheet, useWindowDimensions} from 'react-native';
import {Column, Screen, SkeletonBlock, SkeletonList, TitleBar} from '../../base/components';
import {SPACING} from '../../base/theme';

/** The loading screen of an SOP: the shapes of its video, title and steps. */
export function SopSkeleton() {
  const {width} = useWindowDimensions();
  return (
    <Screen header={<TitleBar />} isScrollable={false}>
      <SkeletonBlock height={(width * 9) / 16} radius={0} />
      <Column gap="md" style={styles.content}>
        <SkeletonBlock width="70%" height={24} />
        <SkeletonBlock width="45%" />
        <SkeletonList rowCount={3} />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({content: {flex: 1, padding: SPACING.lg, overflow: 'hidden'}});
