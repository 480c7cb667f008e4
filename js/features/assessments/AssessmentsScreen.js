import {useMutation} from '@tanstack/react-query';
import dayjs from 'dayjs';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {useIsOffline} from '../../base/api/connectionSlice';
import {listPageItems} from '../../base/api/pagedQuery';
import {fetchResultsCsv} from '../../base/api/reports';
import {useUser} from '../../base/api/useUser';
import {
  AddButton,
  FilterTabs,
  IconButton,
  Row,
  Screen,
  showToast,
  SkeletonList,
  TabHeader,
} from '../../base/components';
import {useLocale} from '../../base/i18n';
import {useServices} from '../../base/ServicesContext';
import {SPACING} from '../../base/theme';
import {useRefreshOnFocus, useTraineePages, useTrainingRefresh} from '../trainees/queries';
import {Roster} from '../trainees/roster/Roster';
import {ConnectionBanner} from '../uploads/ConnectionBanner';
import {useUploads} from '../uploads/useUploads';
import {AssessmentList} from './list/AssessmentList';
import {AttentionList, formatCount} from './list/AttentionList';
import {OwnAttemptList} from './list/OwnAttemptList';
import {SkillsMatrix} from './matrix/SkillsMatrix';
import {useAssessmentPages, useAttentionPages, useOwnAttemptPages} from './queries';

const VIEWS = {
  attention: <AttentionList />,
  all: <AssessmentList />,
  people: <Roster />,
  matrix: <SkillsMatrix />,
  own: <OwnAttemptList />,
};

/** `wasNeeded` keeps the first answer, so that a later count does not switch the view. It is null until then. */
function useAttention() {
  const {data, isPending} = useAttentionPages();
  const isOffline = useIsOffline();
  const [wasNeeded, setWasNeeded] = useState(null);
  const count = Object.values(data?.pages[0].counts ?? {}).reduce((sum, reasonCount) => sum + reasonCount, 0);
  if (wasNeeded === null && (!isPending || isOffline)) {
    setWasNeeded(count > 0);
  }
  return {count, wasNeeded};
}

export function AssessmentsScreen({navigation}) {
  const {getText} = useLocale();
  const attention = useAttention();
  const isPro = useUser()?.plan === 'pro';
  const hasAssessments = listPageItems(useAssessmentPages({toReview: false}).data).length > 0 || attention.count > 0;
  const hasTrainees = listPageItems(useTraineePages().data).length > 0;
  const ownAttempts = listPageItems(useOwnAttemptPages().data);
  const uploads = useUploads({kind: 'attempt'});
  const hasOwnAttempts = ownAttempts.length > 0 || uploads.length > 0;
  const [chosenView, setChosenView] = useState(null);
  const refreshTraining = useTrainingRefresh();
  useRefreshOnFocus();

  function selectView(name) {
    setChosenView(name);
    refreshTraining();
  }

  const attentionLabel = [getText('assessments.attention.title'), attention.count > 0 && formatCount(attention.count)];
  const tabs = [
    hasAssessments && {name: 'attention', label: attentionLabel.filter(Boolean).join(' · ')},
    {name: 'all', label: getText('assessments.list.all')},
    (isPro || hasTrainees) && {name: 'people', label: getText('trainees.title')},
    hasAssessments && {name: 'matrix', label: getText('assessments.list.matrix')},
    hasOwnAttempts && {name: 'own', label: getText('assessments.list.own')},
  ].filter(Boolean);
  const preferredViews = [chosenView, attention.wasNeeded && 'attention', !hasAssessments && 'own', 'all'];
  const view = preferredViews.find((name) => tabs.some((tab) => tab.name === name));
  const isUndecided = chosenView === null && attention.wasNeeded === null;

  const actions = (
    <Row gap="xs" style={styles.actions}>
      <ExportButton />
      <AddButton
        isIconOnly
        label={getText('assessments.create.title')}
        onPress={() => navigation.navigate('CreateAssessment')}
      />
    </Row>
  );
  const header = (
    <TabHeader title={getText('common.assessmentsTab')} actions={hasAssessments && actions}>
      {tabs.length > 1 && <FilterTabs tabs={tabs} selectedName={view} onSelect={selectView} />}
    </TabHeader>
  );
  return (
    <Screen header={header} isScrollable={false}>
      <ConnectionBanner />
      {isUndecided ? <SkeletonList style={styles.skeleton} /> : VIEWS[view]}
    </Screen>
  );
}

function ExportButton() {
  const {getText, getErrorText} = useLocale();
  const {api, platform} = useServices();
  const csvExport = useMutation({
    async mutationFn() {
      const title = `stepwright-results-${dayjs().format('YYYY-MM-DD')}`;
      const uri = await platform.files.writeSharedFile({fileName: `${title}.csv`, text: await fetchResultsCsv(api)});
      await platform.share.shareFile({uri, mimeType: 'text/csv', title});
    },
    onError: (error) => showToast(getErrorText(error), 'error'),
  });
  return (
    <IconButton
      icon="tray-arrow-down"
      color="onHeader"
      label={getText('assessments.list.export')}
      isDisabled={csvExport.isPending}
      onPress={() => csvExport.mutate()}
    />
  );
}

const styles = StyleSheet.create({actions: {marginLeft: -SPACING.sm}, skeleton: {padding: SPACING.lg}});
