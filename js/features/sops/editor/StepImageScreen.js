import {FlatList, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {ErrorState, IconBadge, Screen, SkeletonBlock, Thumbnail, TitleBar, Touchable} from '../../../base/components';
import {formatDuration, useLocale} from '../../../base/i18n';
import {createStyles, RADIUS, SPACING} from '../../../base/theme';
import {updateStep} from './draftsSlice';
import {findNearestFrameIndex} from './stepOperations';
import {useDraft} from './useDraft';
import {useFrames} from './useFrames';

const COLUMN_COUNT = 2;
const CELL_ASPECT_RATIO = 4 / 3;
const SKELETON_CELL_COUNT = 6;

/** Chooses a step's image from the video's frames. */
export function StepImageScreen({navigation, route}) {
  const {sopId, stepId} = route.params;
  const {getText} = useLocale();
  const {draft, editDraft} = useDraft(sopId);
  const {data: frames, error, refetch} = useFrames(sopId);
  const step = draft?.content.steps.find(({id}) => id === stepId);

  function selectFrame({timeSec, url}) {
    // An annotation belongs to its frame.
    if (timeSec !== step.imageSec) {
      editDraft(updateStep, {stepId, changes: {imageSec: timeSec, imageUrl: url, annotation: null}});
    }
    navigation.goBack();
  }

  return (
    <Screen header={<TitleBar title={getText('sops.editor.chooseImage')} />} isScrollable={false}>
      {frames && step && <FrameGrid frames={frames} step={step} onSelect={selectFrame} />}
      {!frames && (error ? <ErrorState error={error} onRetry={refetch} /> : <FrameGridSkeleton />)}
    </Screen>
  );
}

function useCellSize() {
  const width = Math.floor((useWindowDimensions().width - 2 * SPACING.md) / COLUMN_COUNT);
  return {width, height: Math.round(width / CELL_ASPECT_RATIO)};
}

function FrameGridSkeleton() {
  const styles = useStyles();
  const {getText} = useLocale();
  const cellSize = useCellSize();
  return (
    <View accessible role="progressbar" aria-label={getText('common.loading')} style={[styles.grid, styles.skeleton]}>
      {Array.from({length: SKELETON_CELL_COUNT}, (_value, index) => (
        <View key={index} style={[styles.cell, cellSize]}>
          <SkeletonBlock height="100%" />
        </View>
      ))}
    </View>
  );
}

function FrameGrid({frames, step, onSelect}) {
  const styles = useStyles();
  const {getText} = useLocale();
  const {bottom} = useSafeAreaInsets();
  const {width, height} = useCellSize();
  const nearestIndex = findNearestFrameIndex(frames, step.imageSec ?? step.startSec ?? 0);

  function renderFrame({item, index}) {
    const isSelected = step.imageSec !== null && index === nearestIndex;
    const time = formatDuration(item.timeSec);
    return (
      <Touchable
        role="radio"
        aria-checked={isSelected}
        aria-label={getText('sops.editor.frameAt', {time})}
        onPress={() => onSelect(item)}
        style={[styles.cell, {width, height}, isSelected && styles.selected]}
      >
        <Thumbnail uri={item.url} badge={time} style={styles.image} />
        {isSelected && (
          <View style={styles.check}>
            <IconBadge icon="check" tone="primary" size={32} />
          </View>
        )}
      </Touchable>
    );
  }

  // With `numColumns`, FlatList's indexes count rows. The row above the step's frame gives it context.
  const initialRowIndex = Math.max(0, Math.floor(nearestIndex / COLUMN_COUNT) - 1);
  return (
    <FlatList
      data={frames}
      numColumns={COLUMN_COUNT}
      keyExtractor={(frame) => String(frame.timeSec)}
      renderItem={renderFrame}
      initialScrollIndex={initialRowIndex}
      getItemLayout={(_frames, index) => ({length: height, offset: height * index, index})}
      contentContainerStyle={[styles.grid, {paddingBottom: bottom + SPACING.lg}]}
    />
  );
}

const useStyles = createStyles((colors) => ({
  skeleton: {flexDirection: 'row', flexWrap: 'wrap'},
  grid: {paddingHorizontal: SPACING.md},
  cell: {padding: SPACING.xs, borderRadius: RADIUS.card},
  selected: {backgroundColor: colors.primary},
  image: {flex: 1},
  check: {position: 'absolute', top: SPACING.md, left: SPACING.md},
}));
