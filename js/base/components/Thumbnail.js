import {useState} from 'react';
import {Image, View} from 'react-native';
import {createStyles, RADIUS, SPACING} from '../theme';
import {Icon} from './Icon';
import {Text} from './Text';
import {useCachedImage} from './useCachedImage';

/**
 * A video's picture with an optional `badge` (a time), or an icon while there is no picture. Size it with `style`.
 * With `isCached`, the media URL in `uri` is copied to the phone, so that it also shows offline.
 */
export function Thumbnail({
  uri: sourceUri,
  isCached = false,
  badge,
  badgeIcon,
  placeholderIcon = 'video-outline',
  resizeMode = 'cover',
  style,
}) {
  const styles = useStyles();
  const cachedUri = useCachedImage(isCached ? sourceUri : null);
  const uri = isCached ? cachedUri : sourceUri;
  const [failedUri, setFailedUri] = useState(null);
  return (
    <View style={[styles.frame, style]}>
      {uri && uri !== failedUri ? (
        <Image
          aria-hidden
          source={{uri}}
          resizeMode={resizeMode}
          onError={() => setFailedUri(uri)}
          style={styles.image}
        />
      ) : (
        <Icon name={placeholderIcon} size={28} color="neutral" />
      )}
      {badge ? (
        <View style={styles.badge}>
          {badgeIcon && <Icon name={badgeIcon} size={14} color="onMedia" />}
          <Text variant="caption" color="onMedia" maxFontSizeMultiplier={1.2}>
            {badge}
          </Text>
        </View>
      ) : null}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.field,
    backgroundColor: colors.neutralContainer,
    overflow: 'hidden',
  },
  image: {width: '100%', height: '100%'},
  badge: {
    position: 'absolute',
    right: SPACING.xs,
    bottom: SPACING.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: 6,
    backgroundColor: colors.mediaOverlay,
  },
}));
