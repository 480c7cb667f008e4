import {useEffect, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Video from 'react-native-video';
import {Thumbnail} from '../Thumbnail';
import {CaptionOverlay} from './CaptionOverlay';
import {usePlaybackState} from './playback';
import {useVideoSource} from './useVideoSource';
import {VideoStatus} from './VideoStatus';

const PROGRESS_INTERVAL_MS = 200;

/** The letterboxed picture with its poster, captions and status. `children` are the controls of a loaded video. */
export function VideoSurface({
  playback,
  url,
  posterUrl,
  isPosterCached,
  captions,
  isCompact,
  isSharingAudio,
  isCovered,
  onRefreshUrl,
  onMetadata,
  children,
}) {
  const videoRef = useRef(null);
  const {source, loadCount, status, isOffline, handleError, handleLoad, retryLoad} = useVideoSource(url, onRefreshUrl);
  const [isBuffering, setIsBuffering] = useState(false);
  const isPlaying = usePlaybackState(playback, (state) => state.isPlaying);
  const isMuted = usePlaybackState(playback, (state) => state.isMuted);
  const rate = usePlaybackState(playback, (state) => state.rate);
  const isUnstarted = usePlaybackState(playback, (state) => !state.isPlaying && state.timeSec === 0);
  const isReady = status === 'ready';

  // Both platforms can drop a seek that precedes the load, so the latest time is applied once the video is ready.
  useEffect(() => {
    if (!isReady) {
      return undefined;
    }
    videoRef.current.seek(playback.getState().timeSec);
    return playback.subscribeToSeeks((timeSec) => videoRef.current.seek(timeSec));
  }, [playback, isReady]);

  function handleEnd() {
    playback.reportEnd();
    // The player stops by itself at the end, although `paused` stays false for a looping clip.
    if (playback.getState().isPlaying) {
      videoRef.current.resume();
    }
  }

  return (
    <View style={styles.surface}>
      <Video
        key={loadCount}
        ref={videoRef}
        testID="video"
        source={source}
        paused={!isPlaying || !isReady}
        muted={isMuted}
        rate={rate}
        // On Android, a player that takes the audio focus pauses the other one.
        disableFocus={isMuted || isSharingAudio}
        // On iOS a mounted player forces the playback audio category, which would silence a recording above it.
        disableAudioSessionManagement={isCovered}
        resizeMode="contain"
        ignoreSilentSwitch="ignore"
        progressUpdateInterval={PROGRESS_INTERVAL_MS}
        onLoad={({duration, naturalSize}) => {
          onMetadata({durationSec: duration, aspectRatio: naturalSize?.width / naturalSize?.height});
          handleLoad();
        }}
        onProgress={({currentTime}) => isReady && playback.reportProgress(currentTime)}
        onBuffer={(event) => setIsBuffering(event.isBuffering)}
        onEnd={handleEnd}
        onError={handleError}
        onAudioBecomingNoisy={playback.pause}
        style={styles.layer}
      />
      {posterUrl && (!isReady || isUnstarted) ? (
        <Thumbnail
          uri={posterUrl}
          isCached={isPosterCached}
          resizeMode="contain"
          style={[styles.layer, styles.poster]}
        />
      ) : null}
      {isReady && (
        <View style={[styles.layer, styles.controls]}>
          <CaptionOverlay playback={playback} captions={captions} />
          {children}
        </View>
      )}
      {(!isReady || (isBuffering && isPlaying)) && (
        <VideoStatus isCompact={isCompact} isOffline={isOffline} status={status} onRetry={retryLoad} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  surface: {flex: 1},
  layer: {position: 'absolute', top: 0, right: 0, bottom: 0, left: 0},
  poster: {borderRadius: 0, backgroundColor: 'transparent'},
  controls: {justifyContent: 'flex-end'},
});
