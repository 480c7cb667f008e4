import {useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {formatDuration, useLocale} from '../../i18n';
import {SPACING, TARGET_SIZE, useTheme} from '../../theme';
import {Icon} from '../Icon';
import {IconButton} from '../IconButton';
import {Row} from '../Stack';
import {Text} from '../Text';
import {formatClip} from './intervals';
import {MediaLabel} from './MediaLabel';
import {usePlaybackState} from './playback';
import {SpeedButton} from './SpeedButton';
import {Timeline} from './Timeline';

/** The buttons that invert a field of the playback's state, by the name of that field. */
const TOGGLES = {
  isPlaying: {
    methodName: 'togglePlaying',
    on: {icon: 'pause', labelKey: 'sops.video.pause'},
    off: {icon: 'play', labelKey: 'sops.video.play'},
  },
  isCaptionVisible: {
    methodName: 'toggleCaptions',
    on: {icon: 'closed-caption', labelKey: 'sops.video.hideCaptions'},
    off: {icon: 'closed-caption-outline', labelKey: 'sops.video.showCaptions'},
  },
  isMuted: {
    methodName: 'toggleMuted',
    on: {icon: 'volume-off', labelKey: 'sops.video.unmute'},
    off: {icon: 'volume-high', labelKey: 'sops.video.mute'},
  },
};

/** Play, the timeline, captions and full screen. With `isCompact` there are only mute and full screen. */
export function VideoControls({playback, steps, durationSec, isCompact, hasCaptions, ...fullScreenProps}) {
  return (
    <View>
      <Scrim />
      <View style={styles.buttons}>
        {!isCompact && (
          <>
            <ToggleButton name="isPlaying" playback={playback} />
            <View style={styles.position}>
              <Timeline playback={playback} steps={steps} durationSec={durationSec}>
                <TimeLabel playback={playback} durationSec={durationSec} />
              </Timeline>
            </View>
            {hasCaptions && <ToggleButton name="isCaptionVisible" playback={playback} />}
          </>
        )}
        {(isCompact || fullScreenProps.isFullScreen) && <ToggleButton name="isMuted" playback={playback} />}
        <FullScreenButton {...fullScreenProps} />
      </View>
    </View>
  );
}

/** The controls of a looping clip, with targets for gloved hands and slow motion in place of the timeline. */
export function ClipControls({playback, hasCaptions, ...fullScreenProps}) {
  const clip = usePlaybackState(playback, (state) => state.clip);
  const rate = usePlaybackState(playback, (state) => state.rate);
  const size = TARGET_SIZE.large;
  return (
    <>
      {clip && !fullScreenProps.isFullScreen && <MediaLabel icon="repeat" text={formatClip(clip)} />}
      <View>
        <Scrim />
        <View style={[styles.buttons, styles.centered]}>
          <ToggleButton name="isPlaying" playback={playback} size={size} />
          <SpeedButton rate={rate} onChange={playback.setRate} size={size} />
          {hasCaptions && <ToggleButton name="isCaptionVisible" playback={playback} size={size} />}
          <ToggleButton name="isMuted" playback={playback} size={size} />
          <FullScreenButton size={size} {...fullScreenProps} />
        </View>
      </View>
    </>
  );
}

/** `name` is a key of TOGGLES. */
function ToggleButton({name, playback, size}) {
  const {getText} = useLocale();
  const isOn = usePlaybackState(playback, (state) => state[name]);
  const {icon, labelKey} = TOGGLES[name][isOn ? 'on' : 'off'];
  const onPress = playback[TOGGLES[name].methodName];
  return <IconButton icon={icon} color="onMedia" size={size} label={getText(labelKey)} onPress={onPress} />;
}

function FullScreenButton({isFullScreen, onToggleFullScreen, size}) {
  const {getText} = useLocale();
  return (
    <IconButton
      icon={isFullScreen ? 'fullscreen-exit' : 'fullscreen'}
      color="onMedia"
      size={size}
      label={getText(isFullScreen ? 'sops.video.exitFullScreen' : 'sops.video.fullScreen')}
      onPress={onToggleFullScreen}
    />
  );
}

function TimeLabel({playback, durationSec}) {
  const isLooping = usePlaybackState(playback, (state) => state.clip !== null);
  const label = usePlaybackState(
    playback,
    ({timeSec}) => `${formatDuration(timeSec)} / ${formatDuration(Math.round(durationSec))}`,
  );
  return (
    <Row gap="xs" style={styles.time}>
      {isLooping && <Icon name="repeat" size={16} color="onMedia" />}
      <Text variant="caption" color="onMedia" maxFontSizeMultiplier={1.3} style={styles.digits}>
        {label}
      </Text>
    </Row>
  );
}

function Scrim() {
  const {colors} = useTheme();
  const gradientId = useId();
  return (
    <View aria-hidden style={styles.scrim}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.media} stopOpacity={0} />
            <Stop offset="0.35" stopColor={colors.media} stopOpacity={0.55} />
            <Stop offset="1" stopColor={colors.media} stopOpacity={0.8} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: {position: 'absolute', top: -SPACING.lg, right: 0, bottom: 0, left: 0, pointerEvents: 'none'},
  buttons: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  centered: {justifyContent: 'center'},
  position: {flex: 1},
  time: {pointerEvents: 'none'},
  digits: {flexShrink: 1, fontVariant: ['tabular-nums']},
});
