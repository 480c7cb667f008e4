import {useMemo, useState} from 'react';
import {FlatList, ScrollView, useWindowDimensions, View} from 'react-native';
import Animated, {useAnimatedScrollHandler, useSharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {Banner, EmptyState, ErrorState, SkeletonList} from '../../../base/components';
import {useLocale} from '../../../base/i18n';
import {createStyles, SPACING} from '../../../base/theme';
import {useTrainingRefresh} from '../../trainees/queries';
import {COLUMN_WIDTH, getCellRange, NAME_WIDTH, ROW_HEIGHT} from './matrixLayout';
import {MatrixHeader, MatrixRow} from './matrixRows';
import {useMatrix} from './useMatrix';

const getRowLayout = (_trainees, index) => ({length: ROW_HEIGHT, offset: ROW_HEIGHT * index, index});

/** Returns the range of cells in view along one axis, and the function that takes its scroll offset. */
function useCellRange(viewLength, cellLength) {
  const [storedOffset, setStoredOffset] = useState(0);
  const getRange = (offset) => getCellRange({offset, viewLength, cellLength});
  const updateOffset = (offset) =>
    setStoredOffset((previous) => (getRange(previous).end === getRange(offset).end ? previous : offset));
  return [getRange(storedOffset), updateOffset];
}

/** A vertical list inside a horizontal scroller. Each name moves against the horizontal offset, which pins it. */
export function MatrixGrid({filter, totals}) {
  const styles = useStyles();
  const {getText, getErrorText} = useLocale();
  const refreshTraining = useTrainingRefresh();
  const {width, height} = useWindowDimensions();
  const [rowRange, updateRowOffset] = useCellRange(height, ROW_HEIGHT);
  const [columnRange, updateColumnOffset] = useCellRange(width - NAME_WIDTH, COLUMN_WIDTH);
  const {trainees, sops, getCell, isLoaded, error} = useMatrix(filter, {rowRange, columnRange});
  const {start, end} = columnRange;
  const columns = useMemo(() => sops.slice(start, end), [sops, start, end]);
  const offsetX = useSharedValue(0);
  const handleHorizontalScroll = useAnimatedScrollHandler(({contentOffset}) => {
    offsetX.value = contentOffset.x;
    scheduleOnRN(updateColumnOffset, contentOffset.x);
  });

  if (!isLoaded || trainees.length === 0 || sops.length === 0) {
    return (
      <ScrollView contentContainerStyle={styles.state}>
        {isLoaded && (
          <EmptyState
            icon="grid"
            tone="neutral"
            title={getText('assessments.matrix.emptyTitle')}
            message={getText('assessments.matrix.emptyMessage')}
          />
        )}
        {!isLoaded && (error ? <ErrorState error={error} onRetry={refreshTraining} /> : <SkeletonList />)}
      </ScrollView>
    );
  }

  const columnProps = {columns, startIndex: start, offsetX};
  return (
    <>
      {error && (
        <Banner
          isFullWidth
          tone="error"
          icon="alert-circle-outline"
          message={getErrorText(error)}
          action={{label: getText('common.retry'), onPress: refreshTraining}}
        />
      )}
      <Animated.ScrollView
        testID="matrix-columns"
        horizontal
        bounces={false}
        overScrollMode="never"
        scrollEventThrottle={16}
        onScroll={handleHorizontalScroll}
        style={styles.grid}
      >
        <View style={{width: Math.max(width, NAME_WIDTH + sops.length * COLUMN_WIDTH + SPACING.sm)}}>
          <MatrixHeader totals={totals} {...columnProps} />
          <FlatList
            testID="matrix-rows"
            data={trainees}
            keyExtractor={({traineeId}) => traineeId}
            renderItem={({item}) => <MatrixRow trainee={item} getCell={getCell} {...columnProps} />}
            getItemLayout={getRowLayout}
            initialNumToRender={16}
            windowSize={3}
            removeClippedSubviews={false}
            scrollEventThrottle={50}
            onScroll={({nativeEvent}) => updateRowOffset(nativeEvent.contentOffset.y)}
            style={styles.rows}
          />
        </View>
      </Animated.ScrollView>
    </>
  );
}

const useStyles = createStyles((colors) => ({
  state: {flexGrow: 1, padding: SPACING.lg},
  grid: {
    flex: 1,
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.outline,
  },
  rows: {height: 0, flexGrow: 1},
}));
