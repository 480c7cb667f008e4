import {useNavigation} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import {Banner, Chip, showToast} from '../../base/components';
import {useLocale} from '../../base/i18n';
import {useServices} from '../../base/ServicesContext';
import {createTitle, isCameraName} from './fileTitles';
import {leaveDraft} from './leaveDraft';
import {SourceCard} from './SourceCard';

export const PICKING_KEY = ['pickVideos'];

/** Takes up to `maxCount` videos from the phone. One goes on to its form; several are queued under their names. */
export function PickerCard({target, maxCount}) {
  const navigation = useNavigation();
  const {getText, getErrorText} = useLocale();
  const {uploadQueue, platform} = useServices();

  async function importVideo(video, isOneOfSeveral) {
    const hasTitle = isOneOfSeveral || !isCameraName(video.fileName);
    const title = target.title ?? (hasTitle ? createTitle(video.fileName, getText('imports.video')) : '');
    const result = await uploadQueue.importPickedVideo({target: {...target, title}, video});
    if (result.id && isOneOfSeveral) {
      await uploadQueue.submitDraft(result.id);
    }
    return {...result, fileName: video.fileName};
  }

  async function importVideos() {
    const videos = await platform.videoPicker.pickVideos({maxCount: Math.max(maxCount, 1)});
    const results = [];
    for (const video of videos) {
      results.push(await importVideo(video, videos.length > 1));
    }
    return results;
  }

  function showResults(results) {
    const refusedCount = results.filter(({errorCode}) => errorCode).length;
    if (refusedCount > 0) {
      // On a small screen, the banners that name them are out of view.
      showToast(getText('imports.refusedCount', {count: refusedCount}), 'error');
    } else if (results.length === 1) {
      navigation.navigate('RecordingDetails', {draftId: results[0].id});
    } else if (results.length > 1) {
      showToast(getText('imports.queued', {count: results.length}));
      leaveDraft(navigation, target);
    }
  }

  const picking = useMutation({
    mutationKey: PICKING_KEY,
    mutationFn: importVideos,
    onError: (error) => platform.crashReports.recordError(error),
  });
  const refusals = picking.data?.filter(({errorCode}) => errorCode) ?? [];
  const describeRefusal = ({errorCode}) =>
    errorCode === 'copy_failed' ? getText('imports.copyFailed') : getErrorText({code: errorCode});

  return (
    <>
      <SourceCard
        icon="folder-play-outline"
        title={getText('imports.pickTitle')}
        description={getText(maxCount > 1 ? 'imports.pickSeveral' : 'imports.pickOne')}
        disabled={picking.isPending}
        onPress={() => picking.mutate(undefined, {onSuccess: showResults})}
      >
        {picking.isPending && <Chip tone="info" icon="progress-clock" label={getText('imports.copying')} />}
      </SourceCard>
      {picking.isError && (
        <Banner isAlert tone="error" icon="alert-circle-outline" message={getText('imports.copyFailed')} />
      )}
      {refusals.map((refusal, index) => (
        <Banner
          key={index}
          isAlert
          tone="error"
          icon="alert-circle-outline"
          message={getText('imports.refused', {name: refusal.fileName || getText('imports.video')})}
          detail={describeRefusal(refusal)}
        />
      ))}
    </>
  );
}
