import {useEffect, useState} from 'react';
import {View} from 'react-native';
import {createStyles} from '../../theme';
import {FullScreenModal} from './FullScreenModal';
import {useIsCovered} from './useIsCovered';
import {ClipControls, VideoControls} from './VideoControls';
import {VideoSurface} from './VideoSurface';

const NO_ITEMS = [];

/**
 * A video driven by `playback` (see usePlayback). It is 16:9 unless it has a `height`, or a
 * `portraitHeight` and a portrait video, or fills its parent with `isFlexible`.
 * `fullScreenOverlay` lies over the picture in full screen.
 * `steps` divide the timeline. `onRefreshUrl` refetches the data that holds the signed `url`.
 * `isClipOnly` selects ClipControls, and `isCompact` reduces VideoControls; compact players can play at the same time.
 */
export function VideoPlayer({
  playback,
  url,
  steps = NO_ITEMS,
  captions = NO_ITEMS,
  isClipOnly = false,
  isCompact = false,
  isFlexible = false,
  height,
  portraitHeight = height,
  fullScreenOverlay,
  onAspectRatio,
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

  function handleMetadata(metadata) {
    setMetadata(metadata);
    if (metadata.aspectRatio > 0) {
      onAspectRatio?.(metadata.aspectRatio);
    }
  }

  const frameHeight = aspectRatio < 1 ? portraitHeight : height;
  const sizeStyle = frameHeight ? {height: frameHeight} : styles.widescreen;
  const controlProps = {
    playback,
    hasCaptions: captions.length > 0,
    isFullScreen,
    onToggleFullScreen: () => setIsFullScreen(!isFullScreen),
  };
  const surface = (
    <VideoSurface
      key={url.split('?')[0]}
      playback={playback}
      url={url}
      captions={captions}
      isCompact={isCompact && !isFullScreen}
      isSharingAudio={isCompact}
      isCovered={isCovered}
      onMetadata={handleMetadata}
      {...props}
    >
      {isClipOnly ? (
        <ClipControls {...controlProps} />
      ) : (
        <VideoControls
          steps={steps}
          durationSec={durationSec}
          isCompact={isCompact && !isFullScreen}
          {...controlProps}
        />
      )}
    </VideoSurface>
  );

  return (
    <View style={[styles.frame, isFlexible ? styles.flexible : sizeStyle, style]}>
      {isFullScreen ? (
        <FullScreenModal isLandscape={aspectRatio > 1} onClose={() => setIsFullScreen(false)}>
          {surface}
          {fullScreenOverlay}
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
  flexible: {flex: 1},
}));
