import {useState} from 'react';
import {View} from 'react-native';
import Video from 'react-native-video';
import {Banner, Chip, IconButton, Row, Thumbnail} from '../../base/components';
import {formatDuration, useLocale} from '../../base/i18n';
import {useFileUri} from '../../base/platform/useFileUri';
import {createStyles, RADIUS, TARGET_SIZE} from '../../base/theme';
import {getThumbnailName} from '../uploads/fileNames';

const END_MESSAGE_KEYS = {
  limit: 'recording.endedAtLimit',
  interrupted: 'recording.endedByInterruption',
  battery_low: 'recording.endedByBattery',
  storage_full: 'recording.endedByStorage',
};

/** The recorded video, to check before it is sent, and why it ended if the user did not stop it. */
export function DraftPreview({draft: {id, originalName, durationSec, markerSecs, endReason, hasThumbnail}}) {
  const styles = useStyles();
  const {getText} = useLocale();
  const [isPlaying, setIsPlaying] = useState(false);
  const thumbnailUri = useFileUri(hasThumbnail ? getThumbnailName(id) : null);
  const videoUri = useFileUri(isPlaying ? originalName : null);

  if (durationSec === null) {
    return <Banner icon="alert-outline" message={getText('recording.unreadable')} />;
  }
  return (
    <>
      {endReason in END_MESSAGE_KEYS && (
        <Banner isAlert tone="info" icon="information-outline" message={getText(END_MESSAGE_KEYS[endReason])} />
      )}
      <View style={styles.frame}>
        {videoUri ? (
          <Video
            source={{uri: videoUri}}
            controls
            resizeMode="contain"
            ignoreSilentSwitch="ignore"
            style={styles.picture}
          />
        ) : (
          <>
            {thumbnailUri && <Thumbnail uri={thumbnailUri} resizeMode="contain" style={styles.picture} />}
            <IconButton
              icon="play"
              label={getText('recording.playVideo')}
              color="onMedia"
              background="mediaOverlay"
              size={TARGET_SIZE.large}
              onPress={() => setIsPlaying(true)}
            />
          </>
        )}
      </View>
      <Row isWrapping>
        <Chip icon="clock-outline" label={formatDuration(durationSec)} />
        {markerSecs.length > 0 && (
          <Chip icon="flag-outline" label={getText('recording.markerCount', {count: markerSecs.length})} />
        )}
      </Row>
    </>
  );
}

const useStyles = createStyles((colors) => ({
  frame: {
    width: '100%',
    maxWidth: 480,
    aspectRatio: 16 / 9,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    backgroundColor: colors.media,
    overflow: 'hidden',
  },
  picture: {position: 'absolute', width: '100%', height: '100%', borderRadius: 0, backgroundColor: colors.media},
}));
