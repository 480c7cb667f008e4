import {ActivityIndicator, View} from 'react-native';
import {useLocale} from '../../i18n';
import {createStyles, RADIUS, SPACING, useTheme} from '../../theme';
import {Button} from '../Button';
import {Icon} from '../Icon';
import {IconButton} from '../IconButton';
import {Text} from '../Text';
import {useAnnouncement} from '../useAnnouncement';

/** Says why the video is not playing. Offline, it leaves the poster uncovered. */
export function VideoStatus({isOffline, isCompact, status, onRetry}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const {getText} = useLocale();
  const hasFailed = status === 'failed';
  useAnnouncement(hasFailed && !isOffline ? getText('sops.video.failed') : null);
  if (isOffline) {
    return (
      <View style={styles.notice}>
        <Icon name="cloud-off-outline" size={16} color="onMedia" />
        <Text variant="caption" color="onMedia" maxFontSizeMultiplier={1.2} style={styles.noticeText}>
          {getText('sops.video.offline')}
        </Text>
      </View>
    );
  }
  if (status === 'converting') {
    return (
      <View role="status" style={[styles.layer, styles.message]}>
        <ActivityIndicator aria-hidden color={colors.onMedia} />
        <Text variant={isCompact ? 'caption' : 'label'} color="onMedia" maxFontSizeMultiplier={1.2} isCentered>
          {getText('sops.video.converting')}
        </Text>
      </View>
    );
  }
  if (hasFailed) {
    const reloadProps = {label: getText('sops.video.reload'), icon: 'refresh', onPress: onRetry};
    return (
      <View style={[styles.layer, styles.message]}>
        <Text
          role="alert"
          variant={isCompact ? 'caption' : 'label'}
          color="onMedia"
          maxFontSizeMultiplier={1.2}
          isCentered
        >
          {getText('sops.video.failed')}
        </Text>
        {isCompact ? (
          <IconButton color="onPrimary" background="primary" {...reloadProps} />
        ) : (
          <Button size="compact" {...reloadProps} />
        )}
      </View>
    );
  }
  return (
    <View style={[styles.layer, styles.loading]}>
      <View style={styles.spinner}>
        <ActivityIndicator aria-label={getText('sops.video.loading')} color={colors.onMedia} />
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  layer: {position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, alignItems: 'center', justifyContent: 'center'},
  loading: {pointerEvents: 'none'},
  spinner: {padding: SPACING.md, borderRadius: RADIUS.pill, backgroundColor: colors.mediaOverlay},
  message: {gap: SPACING.sm, padding: SPACING.sm, backgroundColor: colors.mediaOverlay},
  notice: {
    position: 'absolute',
    top: SPACING.sm,
    left: SPACING.sm,
    maxWidth: '90%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: RADIUS.card,
    backgroundColor: colors.mediaOverlay,
  },
  noticeText: {flexShrink: 1},
}));
