import {StyleSheet, useWindowDimensions} from 'react-native';
import {Button, Column, Row, Text, Thumbnail} from '../../../base/components';
import {formatClip, usePlayback, usePlaybackState, VideoPlayer} from '../../../base/components/video';
import {useLocale} from '../../../base/i18n';
import {RADIUS} from '../../../base/theme';

const VIDEO_HEIGHT_RATIO = 0.24;

const selectIsPlaying = (state) => state.isPlaying;

/**
 * The expert's and the trainee's clips of one step, looping side by side with the trainee's sound. A step without a
 * trainee's clip plays that video from `fallbackSec`, where the step was expected.
 */
export function ClipPair({attempt, stepResult: {expertClip, traineeClip}, fallbackSec, onRefreshUrl}) {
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

  function replayClips() {
    expert.seekTo(expertClip?.startSec ?? 0);
    trainee.seekTo(traineeClip?.startSec ?? fallbackSec);
    playbacks.forEach((playback) => playback.play());
  }

  return (
    <Column gap="xs">
      <Row style={styles.pair}>
        <ClipView
          label={getText('assessments.expert')}
          playback={expert}
          clip={expertClip}
          url={hasExpertVideo && attempt.referenceVideoUrl}
          onRefreshUrl={onRefreshUrl}
        />
        <ClipView
          label={getText('assessments.trainee')}
          playback={trainee}
          clip={traineeClip}
          url={attempt.videoUrl}
          onRefreshUrl={onRefreshUrl}
        />
      </Row>
      <Row isWrapping style={styles.controls}>
        <Button
          label={getText(isPlaying ? 'assessments.compare.pause' : 'assessments.compare.play')}
          icon={isPlaying ? 'pause' : 'play'}
          variant="text"
          size="compact"
          onPress={() => playbacks.forEach((playback) => (isPlaying ? playback.pause() : playback.play()))}
        />
        <Button
          label={getText('assessments.compare.replay')}
          icon="replay"
          variant="text"
          size="compact"
          onPress={replayClips}
        />
      </Row>
    </Column>
  );
}

function ClipView({label, clip, url, ...playerProps}) {
  const {getText} = useLocale();
  const height = Math.round(useWindowDimensions().height * VIDEO_HEIGHT_RATIO);
  return (
    <Column gap="xs" isFlexible role="group" aria-label={label}>
      {url ? (
        <VideoPlayer url={url} height={height} isCompact style={styles.video} {...playerProps} />
      ) : (
        <Thumbnail placeholderIcon="video-off-outline" style={{height}} />
      )}
      <Row isWrapping style={styles.caption}>
        <Text variant="label">{label}</Text>
        <Text variant="small" color="secondaryText">
          {clip ? formatClip(clip) : getText('assessments.result.noClip')}
        </Text>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  pair: {alignItems: 'flex-start'},
  video: {borderRadius: RADIUS.field},
  caption: {justifyContent: 'space-between', rowGap: 0},
  controls: {justifyContent: 'center'},
});
