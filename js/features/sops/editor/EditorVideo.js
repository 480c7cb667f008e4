import {memo, useEffect, useState} from 'react';
import {Keyboard, useWindowDimensions, View} from 'react-native';
import {IconButton, Row, Text, useIsShortWindow} from '../../../base/components';
import {usePlaybackState} from '../../../base/components/video';
import {Timeline} from '../../../base/components/video/Timeline';
import {useIsCovered} from '../../../base/components/video/useIsCovered';
import {VideoSurface} from '../../../base/components/video/VideoSurface';
import {formatDuration, useLocale} from '../../../base/i18n';
import {createStyles, SPACING} from '../../../base/theme';
import {useSop} from '../useSop';

const NO_ITEMS = [];

function useIsKeyboardVisible() {
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', () => setIsVisible(true)),
      Keyboard.addListener('keyboardDidHide', () => setIsVisible(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return isVisible;
}

/**
 * The SOP's video with its controls under the picture, which is `heightRatio` of the window high. `steps` divide the
 * timeline. It is memoized, so that typing does not re-render it. On a small phone the keyboard takes its room.
 */
export const EditorVideo = memo(({sopId, playback, steps = NO_ITEMS, heightRatio = 0.2}) => {
  const styles = useStyles();
  const {data: sop, refetch} = useSop(sopId);
  const height = Math.round(useWindowDimensions().height * heightRatio);
  const isCovered = useIsCovered();
  const isShortWindow = useIsShortWindow();
  const isKeyboardVisible = useIsKeyboardVisible();
  useEffect(() => {
    if (isCovered) {
      playback.pause();
    }
  }, [playback, isCovered]);

  if (!sop?.videoUrl) {
    return null;
  }
  return (
    <View style={[styles.frame, isShortWindow && isKeyboardVisible && styles.hidden]}>
      <View style={{height}}>
        <VideoSurface
          playback={playback}
          url={sop.videoUrl}
          captions={NO_ITEMS}
          isCompact
          isCovered={isCovered}
          onRefreshUrl={refetch}
          onMetadata={() => {}}
        />
      </View>
      <Controls playback={playback} steps={steps} durationSec={sop.durationSec} />
    </View>
  );
});

function Controls({playback, steps, durationSec}) {
  const styles = useStyles();
  const {getText} = useLocale();
  const isPlaying = usePlaybackState(playback, (state) => state.isPlaying);
  const time = usePlaybackState(playback, (state) => formatDuration(state.timeSec));
  return (
    <Row style={styles.controls}>
      <IconButton
        icon={isPlaying ? 'pause' : 'play'}
        color="onMedia"
        label={getText(isPlaying ? 'sops.video.pause' : 'sops.video.play')}
        onPress={playback.togglePlaying}
      />
      <View style={styles.timeline}>
        <Timeline playback={playback} steps={steps} durationSec={durationSec} />
      </View>
      <Text variant="caption" color="onMedia" maxFontSizeMultiplier={1.3} style={styles.time}>
        {`${time} / ${formatDuration(durationSec)}`}
      </Text>
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  frame: {backgroundColor: colors.media},
  hidden: {display: 'none'},
  controls: {paddingLeft: SPACING.xs, paddingRight: SPACING.lg},
  timeline: {flex: 1},
  time: {fontVariant: ['tabular-nums']},
}));
