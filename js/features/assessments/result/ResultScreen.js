import {useState} from 'react';
import {deleteAttempt} from '../../../base/api/attempts';
import {IconButton, MenuSheet, QueryLoader, Screen, TitleBar} from '../../../base/components';
import {useLocale} from '../../../base/i18n';
import {useServices} from '../../../base/ServicesContext';
import {useAttempt} from '../queries';
import {useDeletion} from '../../trainees/useDeletion';
import {ResultShareSheet} from './ResultShareSheet';
import {ReviewButtons} from './ReviewButtons';
import {ScoredResult} from './ScoredResult';
import {FailureButtons, UnscoredResult} from './UnscoredResult';

export function ResultScreen({navigation, route: {params}}) {
  const {getText} = useLocale();
  const result = useAttempt(params.attemptId);
  return (
    <QueryLoader result={result} title={getText('assessments.result.title')}>
      {(attempt) => <ResultDetail attempt={attempt} onRefreshUrl={result.refetch} navigation={navigation} />}
    </QueryLoader>
  );
}

function ResultDetail({attempt, onRefreshUrl, navigation}) {
  const {getText} = useLocale();
  const {api} = useServices();
  const confirmDeletion = useDeletion();
  const [openSheet, setOpenSheet] = useState(null);
  const isManager = attempt.viewerRole === 'manager';
  const isScored = attempt.status === 'scored';
  const closeSheet = () => setOpenSheet(null);
  const openShareSheet = () => setOpenSheet('share');

  function removeAttempt() {
    confirmDeletion({
      title: getText('assessments.result.deleteTitle'),
      message: getText('assessments.result.deleteMessage', {name: attempt.traineeName}),
      sendRequest: () => deleteAttempt(api, attempt.id),
    });
  }

  const menuItems = [
    {
      icon: 'format-list-numbered',
      label: getText('assessments.result.openAssessment'),
      onPress: () => navigation.navigate('Assessment', {assessmentId: attempt.assessmentId}, {pop: true}),
    },
    {
      icon: 'trash-can-outline',
      label: getText('assessments.result.delete'),
      isDestructive: true,
      onPress: removeAttempt,
    },
  ];
  const actions = (
    <>
      {isScored && (
        <IconButton icon="share-variant-outline" label={getText('assessments.share.title')} onPress={openShareSheet} />
      )}
      <IconButton icon="dots-vertical" label={getText('common.more')} onPress={() => setOpenSheet('menu')} />
    </>
  );
  const footers = {
    scored: <ReviewButtons attempt={attempt} onShare={openShareSheet} />,
    failed: (attempt.videoAssetId || attempt.canRetry) && <FailureButtons attempt={attempt} />,
  };

  return (
    <Screen
      header={<TitleBar title={getText('assessments.result.title')} actions={isManager && actions} />}
      footer={isManager && footers[attempt.status]}
    >
      {isScored ? <ScoredResult attempt={attempt} /> : <UnscoredResult attempt={attempt} onRefreshUrl={onRefreshUrl} />}
      <ResultShareSheet attempt={attempt} isVisible={openSheet === 'share'} onClose={closeSheet} />
      <MenuSheet isVisible={openSheet === 'menu'} onClose={closeSheet} title={attempt.traineeName} items={menuItems} />
    </Screen>
  );
}
