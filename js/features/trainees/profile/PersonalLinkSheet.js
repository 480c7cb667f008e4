import {StyleSheet} from 'react-native';
import {renewPersonalLink, revokePersonalLink} from '../../../base/api/trainees';
import {Button, Row} from '../../../base/components';
import {ShareSheet} from '../../../base/components/share';
import {useLocale} from '../../../base/i18n';
import {useLinkMailing, usePrinting} from '../linkDelivery';
import {useTrainingRequest} from '../queries';

export function PersonalLinkSheet({trainee: {id, name, email, url}, isVisible, onClose}) {
  const {getText} = useLocale();
  const renewLink = useTrainingRequest((api) => renewPersonalLink(api, id));
  const revokeLink = useTrainingRequest((api) => revokePersonalLink(api, id));
  const mailing = useLinkMailing();
  const printing = usePrinting();
  const buttonProps = {variant: 'tonal', size: 'compact', style: styles.button};
  return (
    <ShareSheet
      isVisible={isVisible}
      onClose={onClose}
      title={getText('trainees.link.title')}
      description={getText('trainees.link.description', {name})}
      revokeMessage={getText('trainees.link.revokeMessage')}
      url={url}
      subject={getText('trainees.link.subject')}
      onCreate={renewLink}
      onRotate={renewLink}
      onStop={revokeLink}
    >
      {url && (
        <Row isWrapping>
          {email && (
            <Button
              label={getText('trainees.link.mail')}
              icon="email-outline"
              isLoading={mailing.isPending}
              onPress={() => mailing.mutate({traineeIds: [id]})}
              {...buttonProps}
            />
          )}
          <Button
            label={getText('trainees.link.printCard')}
            icon="printer-outline"
            isLoading={printing.isPending}
            onPress={() => printing.mutate({type: 'cards', traineeId: id})}
            {...buttonProps}
          />
        </Row>
      )}
    </ShareSheet>
  );
}

const styles = StyleSheet.create({button: {flexGrow: 1}});
