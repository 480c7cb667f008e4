import {useMutation} from '@tanstack/react-query';
import dayjs from 'dayjs';
import {useState} from 'react';
import {fetchResultsCsv} from '../../base/api/assessments';
import {listPageItems} from '../../base/api/pagedQuery';
import {AddButton, FilterTabs, IconButton, Row, Screen, showToast, TabHeader} from '../../base/components';
import {useLocale} from '../../base/i18n';
import {useServices} from '../../base/ServicesContext';
import {ConnectionBanner} from '../uploads/ConnectionBanner';
import {useUploads} from '../uploads/useUploads';
import {AssessmentList} from './list/AssessmentList';
import {OwnAttemptList} from './list/OwnAttemptList';
import {SkillsMatrix} from './list/SkillsMatrix';
import {useAssessmentPages, useAssessmentRefresh, useOwnAttemptPages, useRefreshOnFocus} from './queries';

// The server stops counting one above this.
const MAX_BADGE_COUNT = 99;

const VIEWS = {
  all: <AssessmentList key="all" toReview={false} />,
  toReview: <AssessmentList key="toReview" toReview />,
  matrix: <SkillsMatrix />,
  own: <OwnAttemptList />,
};

export function AssessmentsScreen({navigation}) {
  const {getText} = useLocale();
  const firstPage = useAssessmentPages({toReview: false}).data?.pages[0];
  const hasAssessments = firstPage?.items.length > 0;
  const ownAttempts = listPageItems(useOwnAttemptPages().data);
  const uploads = useUploads({kind: 'attempt'});
  const hasOwnAttempts = ownAttempts.length > 0 || uploads.length > 0;
  const [chosenView, setChosenView] = useState(null);
  const refreshAssessments = useAssessmentRefresh();
  useRefreshOnFocus();

  function selectView(name) {
    setChosenView(name);
    refreshAssessments();
  }

  const badge = firstPage?.toReviewCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : firstPage?.toReviewCount;
  const toReviewLabel = [getText('assessments.list.toReview'), badge].filter(Boolean).join(' · ');
  const tabs = [
    {name: 'all', label: getText('assessments.list.all')},
    hasAssessments && {name: 'toReview', label: toReviewLabel},
    hasAssessments && {name: 'matrix', label: getText('assessments.list.matrix')},
    hasOwnAttempts && {name: 'own', label: getText('assessments.list.own')},
  ].filter(Boolean);
  const defaultView = hasOwnAttempts && !hasAssessments ? 'own' : 'all';
  const view = tabs.some((tab) => tab.name === chosenView) ? chosenView : defaultView;

  const actions = (
    <Row>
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
      {VIEWS[view]}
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
