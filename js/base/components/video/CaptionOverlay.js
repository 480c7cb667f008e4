import {createStyles, SPACING} from '../../theme';
import {Text} from '../Text';
import {findIntervalIndex} from './intervals';
import {usePlaybackState} from './playback';

export function CaptionOverlay({playback, captions}) {
  const styles = useStyles();
  const caption = usePlaybackState(playback, ({isCaptionVisible, timeSec}) =>
    isCaptionVisible ? captions[findIntervalIndex(captions, timeSec)] : undefined,
  );
  if (!caption) {
    return null;
  }
  return (
    <Text variant="small" color="onMedia" maxFontSizeMultiplier={1.4} isCentered style={styles.caption}>
      {caption.text}
    </Text>
  );
}

const useStyles = createStyles((colors) => ({
  caption: {
    alignSelf: 'center',
    marginHorizontal: SPACING.lg,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: 6,
    backgroundColor: colors.mediaOverlay,
  },
}));
