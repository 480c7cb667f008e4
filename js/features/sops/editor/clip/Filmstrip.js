import {useRef, useState} from 'react';
import {View} from 'react-native';
import {Column, Row, Text, Thumbnail} from '../../../../base/components';
import {usePlaybackState} from '../../../../base/components/video';
import {useLocale} from '../../../../base/i18n';
import {createStyles, RADIUS, SPACING, TARGET_SIZE} from '../../../../base/theme';
import {formatPreciseTime} from '../../formatPreciseTime';
import {clampValue, findNearestFrameIndex, trimClip} from '../stepOperations';
import {convertToRatio, convertToTime, formatPercent, getFilmstripRange} from './filmstripRange';
import {GRIP_WIDTH, TrimHandle} from './TrimHandle';

const THUMBNAIL_COUNT = 6;
const TIME_KEYS = {startSec: 'sops.history.start', endSec: 'sops.history.end'};

/**
 * The frames around `clip`, with a handle at each end. The video follows a dragged handle, and a touch elsewhere seeks.
 * `onChange(clip)` is called at the end of a drag; only then does the strip move to the new clip.
 */
export function Filmstrip({clip, frames, durationSec, playback, onChange}) {
  const styles = useStyles();
  const {getText} = useLocale();
  const stripRef = useRef(null);
  const [draggedClip, setDraggedClip] = useState(null);
  const range = getFilmstripRange(clip, durationSec);
  const shownClip = draggedClip ?? clip;

  function seekToTouch({nativeEvent}) {
    const {left, width} = stripRef.current.getBoundingClientRect();
    playback.seekTo(convertToTime(range, clampValue((nativeEvent.pageX - left) / width, 0, 1)));
  }

  function previewTrim(field, timeSec) {
    const trimmedClip = trimClip(clip, field, clampValue(timeSec, range.startSec, range.endSec));
    playback.pause();
    playback.seekTo(trimmedClip[field]);
    return trimmedClip;
  }

  function dragHandle(field, distance) {
    const ratio = convertToRatio(range, clip[field]) + distance / stripRef.current.getBoundingClientRect().width;
    setDraggedClip(previewTrim(field, convertToTime(range, ratio)));
  }

  function dropHandle() {
    if (draggedClip) {
      onChange(draggedClip);
      setDraggedClip(null);
    }
  }

  const renderHandle = (field) => (
    <TrimHandle
      key={field}
      field={field}
      timeSec={shownClip[field]}
      ratio={convertToRatio(range, shownClip[field])}
      durationSec={durationSec}
      onDrag={(distance) => dragHandle(field, distance)}
      onDrop={dropHandle}
      onAdjust={(offsetSec) => onChange(previewTrim(field, clip[field] + offsetSec))}
    />
  );

  return (
    <Column gap="sm" style={styles.frame}>
      <View ref={stripRef} style={styles.strip}>
        <View
          aria-hidden
          onStartShouldSetResponder={() => true}
          onResponderGrant={seekToTouch}
          onResponderMove={seekToTouch}
          style={styles.thumbnails}
        >
          {Array.from({length: THUMBNAIL_COUNT}, (_value, index) => {
            const frame = frames[findNearestFrameIndex(frames, convertToTime(range, (index + 0.5) / THUMBNAIL_COUNT))];
            return <Thumbnail key={index} uri={frame?.url} placeholderIcon="filmstrip" style={styles.thumbnail} />;
          })}
        </View>
        {shownClip && <Selection range={range} clip={shownClip} />}
        <Playhead range={range} playback={playback} />
        {shownClip && ['startSec', 'endSec'].map(renderHandle)}
      </View>
      {shownClip && (
        <Row aria-hidden style={styles.times}>
          {Object.entries(TIME_KEYS).map(([field, key]) => (
            <Text
              key={field}
              variant="label"
              style={styles.time}
            >{`${getText(key)} ${formatPreciseTime(shownClip[field])}`}</Text>
          ))}
        </Row>
      )}
    </Column>
  );
}

function Selection({range, clip}) {
  const styles = useStyles();
  return (
    <View style={styles.selection}>
      <View style={[styles.excluded, {flex: clip.startSec - range.startSec}]} />
      <View style={[styles.included, {flex: clip.endSec - clip.startSec}]} />
      <View style={[styles.excluded, {flex: range.endSec - clip.endSec}]} />
    </View>
  );
}

function Playhead({range, playback}) {
  const styles = useStyles();
  const ratio = usePlaybackState(playback, ({timeSec}) => convertToRatio(range, timeSec));
  return ratio >= 0 && ratio <= 1 ? <View style={[styles.playhead, {left: formatPercent(ratio)}]} /> : null;
}

const useStyles = createStyles((colors) => ({
  frame: {paddingHorizontal: GRIP_WIDTH, paddingTop: SPACING.xs},
  strip: {height: TARGET_SIZE.large, userSelect: 'none'},
  thumbnails: {flex: 1, flexDirection: 'row'},
  thumbnail: {flex: 1, borderRadius: 0, pointerEvents: 'none'},
  selection: {position: 'absolute', inset: 0, flexDirection: 'row', pointerEvents: 'none'},
  excluded: {backgroundColor: colors.backdrop},
  included: {borderTopWidth: 3, borderBottomWidth: 3, borderColor: colors.action},
  playhead: {
    position: 'absolute',
    top: -SPACING.xs,
    bottom: -SPACING.xs,
    width: 5,
    marginLeft: -2.5,
    borderWidth: 1,
    borderColor: colors.media,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.onMedia,
    pointerEvents: 'none',
  },
  times: {justifyContent: 'space-between'},
  time: {fontVariant: ['tabular-nums']},
}));
