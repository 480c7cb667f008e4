import {NavigationContext} from '@react-navigation/native';
import {useContext, useEffect, useState} from 'react';
import {Modal, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useLocale} from '../../i18n';
import {createStyles} from '../../theme';
import {IconButton} from '../IconButton';
import {VideoControls} from './VideoControls';
import {VideoSurface} from './VideoSurface';

const NO_ITEMS = [];
const FULL_SCREEN_ORIENTATIONS = ['portrait', 'landscape'];

/**
 * A video driven by `playback` (see usePlayback). It is 16:9 unless it has a `height`.
 * `steps` divide the timeline. `onRefreshUrl` refetches the data that holds the signed `url`.
 */
export function VideoPlayer({
  playback,
  url,
  steps = NO_ITEMS,
  captions = NO_ITEMS,
  isClipOnly = false,
  height,
  style,
  ...props
}) {
  const styles = useStyles();
  const {getText} = useLocale();
  const {top, right, bottom, left} = useSafeAreaInsets();
  // Undefined inside a sheet, which renders outside the navigator.
  const navigation = useContext(NavigationContext);
  const [isFullScreen, setIsFullScreen] = useState(false);
  const [durationSec, setDurationSec] = useState(0);
  useEffect(() => navigation?.addListener('blur', playback.pause), [navigation, playback]);

  const surface = (
    <VideoSurface
      key={url.split('?')[0]}
      playback={playback}
      url={url}
      captions={captions}
      onDuration={setDurationSec}
      {...props}
    >
      <VideoControls
        playback={playback}
        steps={steps}
        durationSec={durationSec}
        hasCaptions={captions.length > 0}
        isClipOnly={isClipOnly}
        isFullScreen={isFullScreen}
        onToggleFullScreen={() => setIsFullScreen(!isFullScreen)}
      />
    </VideoSurface>
  );

  return (
    <View style={[styles.frame, height ? {height} : styles.widescreen, style]}>
      {isFullScreen ? (
        <Modal supportedOrientations={FULL_SCREEN_ORIENTATIONS} onRequestClose={() => setIsFullScreen(false)}>
          <View
            style={[
              styles.fullScreen,
              {paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left},
            ]}
          >
            <IconButton
              icon="close"
              color="onMedia"
              label={getText('common.close')}
              onPress={() => setIsFullScreen(false)}
            />
            {surface}
          </View>
        </Modal>
      ) : (
        surface
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  frame: {width: '100%', backgroundColor: colors.media, overflow: 'hidden'},
  widescreen: {aspectRatio: 16 / 9},
  fullScreen: {flex: 1, backgroundColor: colors.media},
}));
