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
import {usePlaybackState} from './playback';
import {Timeline} from './Timeline';

/**
 * `variant` is 'regular'; 'clip', with the looping interval in place of the timeline, and larger targets; or
 * 'compact', with only mute and full screen.
 */
export function VideoControls({playback, variant, steps, durationSec, hasCaptions, isFullScreen, onToggleFullScreen}) {
  const {getText} = useLocale();
  const isPlaying = usePlaybackState(playback, (state) => state.isPlaying);
  const isMuted = usePlaybackState(playback, (state) => state.isMuted);
  const isCaptionVisible = usePlaybackState(playback, (state) => state.isCaptionVisible);
  const hasTimeline = variant === 'regular';
  const buttonProps = {color: 'onMedia', size: variant === 'clip' ? TARGET_SIZE.large : TARGET_SIZE.regular};
  const timeLabel = <TimeLabel playback={playback} durationSec={durationSec} isClipOnly={variant === 'clip'} />;
  return (
    <View>
      <Scrim />
      <View style={styles.buttons}>
        {variant !== 'compact' && (
          <>
            <IconButton
              icon={isPlaying ? 'pause' : 'play'}
              label={getText(isPlaying ? 'sops.video.pause' : 'sops.video.play')}
              onPress={playback.togglePlaying}
              {...buttonProps}
            />
            <View style={styles.position}>
              {hasTimeline ? (
                <Timeline playback={playback} steps={steps} durationSec={durationSec}>
                  {timeLabel}
                </Timeline>
              ) : (
                timeLabel
              )}
            </View>
            {hasCaptions && (
              <IconButton
                icon={isCaptionVisible ? 'closed-caption' : 'closed-caption-outline'}
                label={getText(isCaptionVisible ? 'sops.video.hideCaptions' : 'sops.video.showCaptions')}
                onPress={playback.toggleCaptions}
                {...buttonProps}
              />
            )}
          </>
        )}
        {(!hasTimeline || isFullScreen) && (
          <IconButton
            icon={isMuted ? 'volume-off' : 'volume-high'}
            label={getText(isMuted ? 'sops.video.unmute' : 'sops.video.mute')}
            onPress={playback.toggleMuted}
            {...buttonProps}
          />
        )}
        {variant !== 'clip' && (
          <IconButton
            icon={isFullScreen ? 'fullscreen-exit' : 'fullscreen'}
            label={getText(isFullScreen ? 'sops.video.exitFullScreen' : 'sops.video.fullScreen')}
            onPress={onToggleFullScreen}
            {...buttonProps}
          />
        )}
      </View>
    </View>
  );
}

function TimeLabel({playback, durationSec, isClipOnly}) {
  const isLooping = usePlaybackState(playback, (state) => state.clip !== null);
  const label = usePlaybackState(playback, ({clip, timeSec}) =>
    isClipOnly && clip ? formatClip(clip) : `${formatDuration(timeSec)} / ${formatDuration(Math.round(durationSec))}`,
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
  position: {flex: 1},
  time: {pointerEvents: 'none'},
  digits: {flexShrink: 1, fontVariant: ['tabular-nums']},
});
