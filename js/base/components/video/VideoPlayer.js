import {useEffect, useState} from 'react';
import {View} from 'react-native';
import {createStyles} from '../../theme';
import {FullScreenModal} from './FullScreenModal';
import {useIsCovered} from './useIsCovered';
import {VideoControls} from './VideoControls';
import {VideoSurface} from './VideoSurface';

const NO_ITEMS = [];

/**
 * A video driven by `playback` (see usePlayback). It is 16:9 unless it has a `height`, or a
 * `portraitHeight` and a portrait video.
 * `steps` divide the timeline. `onRefreshUrl` refetches the data that holds the signed `url`.
 * `isClipOnly` and `isCompact` reduce the controls (see VideoControls); compact players can play at the same time.
 */
export function VideoPlayer({
  playback,
  url,
  steps = NO_ITEMS,
  captions = NO_ITEMS,
  isClipOnly = false,
  isCompact = false,
  height,
  portraitHeight = height,
  style,
  ...props
}) {
  const styles = useStyles();
  const isCovered = useIsCovered();
  const [isFullScreen, setIsFullScreen] = useState(false);
  const [{durationSec, aspectRatio}, setMetadata] = useState({durationSec: 0, aspectRatio: NaN});
  useEffect(() => {
    if (isCovered) {
      playback.pause();
    }
  }, [playback, isCovered]);

  const inlineVariant = (isCompact && 'compact') || (isClipOnly && 'clip') || 'regular';
  const frameHeight = aspectRatio < 1 ? portraitHeight : height;
  const surface = (
    <VideoSurface
      key={url.split('?')[0]}
      playback={playback}
      url={url}
      captions={captions}
      isCompact={isCompact && !isFullScreen}
      isSharingAudio={isCompact}
      isCovered={isCovered}
      onMetadata={setMetadata}
      {...props}
    >
      <VideoControls
        playback={playback}
        steps={steps}
        durationSec={durationSec}
        hasCaptions={captions.length > 0}
        variant={isFullScreen ? 'regular' : inlineVariant}
        isFullScreen={isFullScreen}
        onToggleFullScreen={() => setIsFullScreen(!isFullScreen)}
      />
    </VideoSurface>
  );

  return (
    <View style={[styles.frame, frameHeight ? {height: frameHeight} : styles.widescreen, style]}>
      {isFullScreen ? (
        <FullScreenModal isLandscape={aspectRatio > 1} onClose={() => setIsFullScreen(false)}>
          {surface}
        </FullScreenModal>
      ) : (
        surface
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  frame: {width: '100%', backgroundColor: colors.media, overflow: 'hidden'},
  widescreen: {aspectRatio: 16 / 9},
}));
