import {useEffect, useState} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {Icon, IconButton, Row, useIsShortWindow} from '../../../base/components';
import {
  formatClip,
  FullScreenModal,
  MediaLabel,
  SpeedButton,
  usePlayback,
  usePlaybackState,
  VideoPlayer,
} from '../../../base/components/video';
import {useLocale} from '../../../base/i18n';
import {createStyles, SPACING, TARGET_SIZE} from '../../../base/theme';
import {arrangeClips} from './arrangeClips';

// The share of the window's height that the pictures may take, which leaves the verdict in view.
const MAX_HEIGHT_RATIOS = {short: 0.4, regular: 0.44};
const DEFAULT_ASPECT_RATIO = 16 / 9;

const selectIsPlaying = (state) => state.isPlaying;

/**
 * The expert's and the trainee's clips of one step, looping together with the trainee's sound. A step without a
 * trainee's clip plays that video from `fallbackSec`, where the step was expected. With `isFlexible` the pair fills
 * its parent. The speed and the layout carry over to the next step.
 */
export function ClipPair({isFlexible, ...clipProps}) {
  const styles = useStyles();
  const window = useWindowDimensions();
  const maxHeightRatio = MAX_HEIGHT_RATIOS[useIsShortWindow() ? 'short' : 'regular'];
  const [rate, setRate] = useState(1);
  const [isFullScreen, setIsFullScreen] = useState(false);
  const [aspectRatios, setAspectRatios] = useState({});
  const [frame, setFrame] = useState(window);

  const ratios = Object.keys(aspectRatios).length > 0 ? Object.values(aspectRatios) : [DEFAULT_ASPECT_RATIO];
  const box = isFullScreen ? window : frame;
  const fillsBox = isFullScreen || isFlexible;
  const maxHeight = fillsBox ? box.height - TARGET_SIZE.regular : window.height * maxHeightRatio;
  const {flexDirection, height} = arrangeClips(ratios, box.width, maxHeight);
  return (
    <View onLayout={({nativeEvent}) => setFrame(nativeEvent.layout)} style={[styles.frame, isFlexible && styles.fill]}>
      <StepClips
        key={clipProps.stepResult.index}
        {...clipProps}
        rate={rate}
        isFullScreen={isFullScreen}
        layoutStyle={[{flexDirection}, fillsBox ? styles.fill : {height}]}
        onChangeRate={setRate}
        onToggleFullScreen={() => setIsFullScreen(!isFullScreen)}
        onAspectRatio={(performer, ratio) => setAspectRatios((current) => ({...current, [performer]: ratio}))}
      />
    </View>
  );
}

function StepClips({
  attempt,
  stepResult: {expertClip, traineeClip},
  fallbackSec,
  rate,
  isFullScreen,
  layoutStyle,
  onChangeRate,
  onToggleFullScreen,
  onAspectRatio,
  onRefreshUrl,
}) {
  const styles = useStyles();
  const {getText} = useLocale();
  const hasExpertVideo = Boolean(attempt.referenceVideoUrl && expertClip);
  const expert = usePlayback({clip: expertClip, isPlaying: hasExpertVideo, isMuted: true});
  const trainee = usePlayback({
    clip: traineeClip,
    timeSec: traineeClip?.startSec ?? fallbackSec,
    isPlaying: Boolean(attempt.videoUrl),
  });
  const isPlaying = [usePlaybackState(expert, selectIsPlaying), usePlaybackState(trainee, selectIsPlaying)].includes(
    true,
  );
  const playbacks = [expert, trainee];
  useEffect(() => {
    expert.setRate(rate);
    trainee.setRate(rate);
  }, [expert, trainee, rate]);

  function replayClips() {
    expert.seekTo(expertClip?.startSec ?? 0);
    trainee.seekTo(traineeClip?.startSec ?? fallbackSec);
    playbacks.forEach((playback) => playback.play());
  }

  const content = (
    <>
      <View style={[styles.clips, layoutStyle]}>
        <ClipView
          label={getText('assessments.expert')}
          playback={expert}
          clip={expertClip}
          url={hasExpertVideo && attempt.referenceVideoUrl}
          onAspectRatio={(ratio) => onAspectRatio('expert', ratio)}
          onRefreshUrl={onRefreshUrl}
        />
        <ClipView
          label={getText('assessments.trainee')}
          playback={trainee}
          clip={traineeClip}
          url={attempt.videoUrl}
          onAspectRatio={(ratio) => onAspectRatio('trainee', ratio)}
          onRefreshUrl={onRefreshUrl}
        />
      </View>
      <Row gap="lg" style={styles.controls}>
        <IconButton icon="replay" color="onMedia" label={getText('assessments.compare.replay')} onPress={replayClips} />
        <IconButton
          icon={isPlaying ? 'pause' : 'play'}
          color="onMedia"
          label={getText(isPlaying ? 'assessments.compare.pause' : 'assessments.compare.play')}
          onPress={() => playbacks.forEach((playback) => (isPlaying ? playback.pause() : playback.play()))}
        />
        <SpeedButton rate={rate} onChange={onChangeRate} />
        <IconButton
          icon={isFullScreen ? 'arrow-collapse' : 'arrow-expand'}
          color="onMedia"
          label={getText(isFullScreen ? 'sops.video.exitFullScreen' : 'sops.video.enlargeBoth')}
          onPress={onToggleFullScreen}
        />
      </Row>
    </>
  );
  return isFullScreen ? <FullScreenModal onClose={onToggleFullScreen}>{content}</FullScreenModal> : content;
}

function ClipView({label, clip, url, ...playerProps}) {
  const styles = useStyles();
  const {getText} = useLocale();
  return (
    <View role="group" aria-label={label} style={[styles.fill, styles.clip]}>
      {url ? (
        <VideoPlayer url={url} isFlexible isCompact {...playerProps} />
      ) : (
        <Icon name="video-off-outline" size={32} color="onMedia" />
      )}
      <MediaLabel text={`${label} · ${clip ? formatClip(clip) : getText('assessments.result.noClip')}`} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  frame: {backgroundColor: colors.media, overflow: 'hidden'},
  fill: {flex: 1},
  clips: {gap: SPACING.xs / 2},
  clip: {alignItems: 'center', justifyContent: 'center'},
  controls: {justifyContent: 'center'},
}));
