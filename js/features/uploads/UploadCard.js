import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useSelector} from 'react-redux';
import {Button, Chip, IconButton, MenuSheet} from '../../base/components';
import {useLocale} from '../../base/i18n';
import {SopCard} from '../../base/components/SopCard';
import {SopStatusChip} from '../../base/components/SopStatusChip';
import {useFileUri} from '../../base/platform/useFileUri';
import {describeUpload} from './describeUpload';
import {getThumbnailName} from './fileNames';
import {useUploadActions} from './useUploadActions';

/** A recording that the server has not stored yet. It alone subscribes to the upload's progress. */
export function UploadCard({upload}) {
  const {id, status, hasThumbnail, durationSec} = upload;
  const navigation = useNavigation();
  const locale = useLocale();
  const progress = useSelector((state) => state.uploads.progressById[id]);
  const thumbnailUri = useFileUri(hasThumbnail ? getThumbnailName(id) : null);
  const actions = useUploadActions(upload);
  const [isMenuVisible, setIsMenuVisible] = useState(false);

  const {chipStatus, subtitle, fraction} = describeUpload(upload, progress, locale);
  const title = upload.replacedSopId
    ? locale.getText('imports.newVideo', {title: upload.title})
    : upload.title.trim() || locale.getText('uploads.untitled');
  const openDraft = () => navigation.navigate('RecordingDetails', {draftId: id});
  const openMenu = () => setIsMenuVisible(true);

  return (
    <>
      <SopCard
        title={title}
        subtitle={subtitle}
        thumbnail={{uri: thumbnailUri}}
        durationSec={durationSec}
        progress={fraction}
        onPress={status === 'draft' ? openDraft : openMenu}
        actions={status === 'failed' ? <FailureActions {...actions} /> : null}
      >
        {chipStatus === 'draft' ? (
          <Chip tone="warning" icon="pencil-outline" label={locale.getText('uploads.draft')} />
        ) : (
          <SopStatusChip status={chipStatus} />
        )}
      </SopCard>
      <MenuSheet
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
        title={title}
        items={Object.values(actions)}
      />
    </>
  );
}

/** A failure's own remedy takes the place of Retry, which stays in the card's menu. */
function FailureActions({remedy, retry, save, discard}) {
  const {label, onPress} = remedy || retry;
  return (
    <>
      <Button size="compact" variant="text" label={label} onPress={onPress} />
      {[save, discard].filter(Boolean).map((action) => (
        <IconButton
          key={action.icon}
          icon={action.icon}
          color="secondaryText"
          label={action.label}
          onPress={action.onPress}
        />
      ))}
    </>
  );
}
