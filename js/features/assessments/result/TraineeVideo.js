import {StyleSheet} from 'react-native';
import {usePlayback, VideoPlayer} from '../../../base/components/video';
import {RADIUS} from '../../../base/theme';

/** The attempt's whole video, if the server has it. */
export function TraineeVideo({attempt, onRefreshUrl, isPinned = false}) {
  const playback = usePlayback();
  return (
    attempt.videoUrl && (
      <VideoPlayer
        playback={playback}
        url={attempt.videoUrl}
        onRefreshUrl={onRefreshUrl}
        style={!isPinned && styles.video}
      />
    )
  );
}

const styles = StyleSheet.create({video: {borderRadius: RADIUS.field}});
