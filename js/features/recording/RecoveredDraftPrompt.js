import {useNavigation} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {useConfirm} from '../../base/components';
import {useLocale} from '../../base/i18n';
import {uploadActions} from '../uploads/uploadsSlice';
import {useUploads} from '../uploads/useUploads';

/** Offers, once per launch, the newest recording that was not submitted before the app last closed. */
export function RecoveredDraftPrompt() {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const confirmAction = useConfirm();
  const {getText, formatDateTime} = useLocale();
  const recoveredDraftIds = useSelector((state) => state.uploads.recoveredDraftIds);
  const draft = useUploads().find(({id, status}) => status === 'draft' && recoveredDraftIds.includes(id));

  const offerDraft = useEffectEvent(async ({id, createdAt}) => {
    dispatch(uploadActions.setRecoveredDraftIds([]));
    const isConfirmed = await confirmAction({
      title: getText('recording.recoveredTitle'),
      message: getText('recording.recoveredMessage', {date: formatDateTime(createdAt)}),
      confirmLabel: getText('common.continue'),
      cancelLabel: getText('recording.later'),
    });
    if (isConfirmed) {
      navigation.navigate('RecordingDetails', {draftId: id});
    }
  });

  useEffect(() => {
    if (draft) {
      offerDraft(draft);
    }
  }, [draft]);

  return null;
}
