import {useMutation} from '@tanstack/react-query';
import {useLocale} from '../../i18n';
import {usePlatform} from '../../platform/PlatformContext';
import {createStyles, RADIUS, SPACING} from '../../theme';
import {Button} from '../Button';
import {ErrorBanner} from '../ErrorBanner';
import {Row} from '../Stack';
import {Text} from '../Text';
import {showToast} from '../ToastHost';
import {QrCode} from './QrCode';

/** The QR code, the link with Copy, and Send link. `subject` titles the system share sheet. */
export function LinkPanel({url, subject, children}) {
  const styles = useStyles();
  const {getText} = useLocale();
  const {clipboard, share} = usePlatform();
  const sending = useMutation({mutationFn: () => share.shareLink({url, title: subject})});

  async function copyLink() {
    await clipboard.setString(url);
    showToast(getText('sops.share.copied'));
  }

  return (
    <>
      <QrCode url={url} />
      <Row style={styles.field}>
        <Text variant="small" numberOfLines={1} style={styles.url}>
          {url}
        </Text>
        <Button label={getText('sops.share.copy')} variant="text" size="compact" onPress={copyLink} />
      </Row>
      {children}
      <ErrorBanner error={sending.error} />
      <Button label={getText('sops.share.send')} icon="share-variant-outline" onPress={() => sending.mutate()} />
    </>
  );
}

const useStyles = createStyles((colors) => ({
  field: {
    paddingLeft: 14,
    paddingRight: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADIUS.field,
  },
  url: {flex: 1},
}));
