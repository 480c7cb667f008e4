import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {deleteSop, fetchSop} from '../../base/api/sops';
import {showToast, useConfirm} from '../../base/components';
import {useLocale} from '../../base/i18n';
import {useServices} from '../../base/ServicesContext';
import {removeLocalCopies} from '../sops/detail/removeLocalCopies';
import {isSopDeleted} from '../sops/useSop';
import {uploadActions} from '../uploads/uploadsSlice';

/** Whether nobody has shared, edited, published or used `sop` since it was generated. */
const isUnused = (sop) => !sop.shareUrl && sop.revision <= 1 && !sop.publishedRevision && !sop.hasConfirmedResults;

/** Asks about an SOP whose recording was discarded too late. One that is in use is deleted only from its own screen. */
export function KeptSopPrompt() {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const dispatch = useDispatch();
  const services = useServices();
  const confirmAction = useConfirm();
  const {getText, getErrorText} = useLocale();
  const keptSopId = useSelector((state) => state.uploads.keptSopIds[0]);

  async function removeSop(sopId) {
    try {
      await deleteSop(services.api, sopId);
      await removeLocalCopies(services, sopId).catch(services.platform.crashReports.recordError);
      showToast(getText('sops.detail.deleted'));
    } catch (error) {
      showToast(getErrorText(error), 'error');
    }
  }

  async function offerChoice(sop) {
    const isDeletable = sop.canDelete && isUnused(sop);
    const isConfirmed = await confirmAction({
      title: getText('uploads.keptSop.title'),
      message: getText(isDeletable ? 'uploads.keptSop.unusedMessage' : 'uploads.keptSop.usedMessage', {
        title: sop.title,
      }),
      confirmLabel: getText(isDeletable ? 'uploads.keptSop.delete' : 'uploads.keptSop.open'),
      cancelLabel: getText('uploads.keptSop.keep'),
      isDestructive: isDeletable,
    });
    if (isConfirmed && isDeletable) {
      await removeSop(sop.id);
    } else if (isConfirmed) {
      navigation.navigate('SopDetail', {sopId: sop.id});
    }
  }

  const askAboutSop = useEffectEvent(async (sopId) => {
    try {
      await offerChoice(await fetchSop(services.api, sopId));
    } catch (error) {
      if (!isSopDeleted(error)) {
        showToast(getText('uploads.alreadySent.sop'), 'info');
      }
    }
    dispatch(uploadActions.removeKeptSopId(sopId));
  });

  useEffect(() => {
    if (keptSopId && isFocused) {
      askAboutSop(keptSopId);
    }
  }, [keptSopId, isFocused]);

  return null;
}
