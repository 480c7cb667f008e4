import {useMutation} from '@tanstack/react-query';
import {useEffect, useState} from 'react';
import {StyleSheet} from 'react-native';
import {useLocale} from '../../i18n';
import {SPACING} from '../../theme';
import {Button} from '../Button';
import {useConfirm} from '../ConfirmProvider';
import {ErrorBanner} from '../ErrorBanner';
import {IconBadge} from '../IconBadge';
import {Sheet} from '../Sheet';
import {SkeletonBlock} from '../Skeleton';
import {Column, Row} from '../Stack';
import {Text} from '../Text';
import {showToast} from '../ToastHost';
import {LinkPanel} from './LinkPanel';
import {QR_CODE_SIZE} from './QrCode';

/**
 * Shares `url`, which is null while there is no link. `onCreate`, `onRotate` and `onStop` return promises and lead to
 * a new `url`; the last two are optional. The optional `onOpen` runs in the same way when the sheet opens.
 * `revokeMessage` replaces the warning before a link ends. `children` are extra options.
 */
export function ShareSheet({isVisible, onClose, title, ...contentProps}) {
  return (
    <Sheet isVisible={isVisible} onClose={onClose} title={title}>
      <ShareContent {...contentProps} />
    </Sheet>
  );
}

function ShareContent({description, revokeMessage, url, subject, onOpen, onCreate, onRotate, onStop, children}) {
  const {getText} = useLocale();
  const confirmAction = useConfirm();
  const {mutate: changeLink, isPending, error} = useMutation({mutationFn: (sendRequest) => sendRequest()});
  const [initialRequest] = useState(() => onOpen);
  useEffect(() => {
    if (initialRequest) {
      changeLink(initialRequest);
    }
  }, [initialRequest, changeLink]);

  async function revokeLink({title, confirmLabel, sendRequest, successMessage}) {
    const message = revokeMessage ?? getText('sops.share.revokeMessage');
    if (await confirmAction({title, message, confirmLabel, isDestructive: true})) {
      changeLink(sendRequest, {onSuccess: () => showToast(successMessage)});
    }
  }

  function rotateLink() {
    revokeLink({
      title: getText('sops.share.rotateTitle'),
      confirmLabel: getText('sops.share.rotate'),
      sendRequest: onRotate,
      successMessage: getText('sops.share.rotated'),
    });
  }

  function stopSharing() {
    revokeLink({
      title: getText('sops.share.stopTitle'),
      confirmLabel: getText('sops.share.stop'),
      sendRequest: onStop,
      successMessage: getText('sops.share.stopped'),
    });
  }

  const revokeProps = {size: 'compact', isDisabled: isPending};
  return (
    <>
      <Text variant="small" color="secondaryText">
        {description}
      </Text>
      {url ? (
        <>
          <LinkPanel url={url} subject={subject}>
            {children}
          </LinkPanel>
          <ErrorBanner error={error} />
          <Row isWrapping style={styles.revokeActions}>
            {onRotate && (
              <Button label={getText('sops.share.rotate')} variant="text" onPress={rotateLink} {...revokeProps} />
            )}
            {onStop && (
              <Button label={getText('sops.share.stop')} variant="dangerText" onPress={stopSharing} {...revokeProps} />
            )}
          </Row>
        </>
      ) : (
        <>
          <Column gap="md" style={styles.placeholder}>
            {isPending ? (
              <SkeletonBlock width={QR_CODE_SIZE} height={QR_CODE_SIZE} />
            ) : (
              <>
                <IconBadge icon="link-off" tone="neutral" size={72} />
                <Text variant="title">{getText('sops.share.notShared')}</Text>
              </>
            )}
          </Column>
          {children}
          <ErrorBanner error={error} />
          <Button
            label={getText('sops.share.create')}
            icon="link-variant"
            isLoading={isPending}
            onPress={() => changeLink(onCreate)}
          />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  revokeActions: {justifyContent: 'space-between', rowGap: 0},
  placeholder: {alignItems: 'center', paddingVertical: SPACING.lg},
});
