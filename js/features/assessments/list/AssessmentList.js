import {useNavigation} from '@react-navigation/native';
import {memo, useEffect, useMemo, useState} from 'react';
import {View} from 'react-native';
import {listPageItems} from '../../../base/api/pagedQuery';
import {useUser} from '../../../base/api/useUser';
import {Button, EmptyState, PagedList} from '../../../base/components';
import {useLocale} from '../../../base/i18n';
import {createStyles, RADIUS, SPACING} from '../../../base/theme';
import {getInitials} from '../../trainees/Avatar';
import {OVERDUE_STYLE, STATUS_STYLES, StyledChip} from '../../trainees/statuses';
import {AttemptRow} from '../AttemptRow';
import {getPendingStyle} from '../outcomes';
import {useAssessmentPages} from '../queries';
import {GroupHeader} from './GroupHeader';

/** A header row for each SOP, followed by a row for each of its assessments unless the SOP is collapsed. */
function createRows(data, collapsedSopIds) {
  const groupsBySopId = new Map(data?.pages.flatMap((page) => page.groups).map((group) => [group.sopId, group]));
  return listPageItems(data).flatMap((assessment, index, assessments) => {
    const {id, sopId} = assessment;
    const isCollapsed = collapsedSopIds.includes(sopId);
    const headerRow = assessments[index - 1]?.sopId !== sopId && {
      key: sopId,
      group: groupsBySopId.get(sopId),
      isCollapsed,
    };
    const assessmentRow = !isCollapsed && {key: id, assessment, isLast: assessments[index + 1]?.sopId !== sopId};
    return [headerRow, assessmentRow].filter(Boolean);
  });
}

export function AssessmentList() {
  const styles = useStyles();
  const {getText} = useLocale();
  const result = useAssessmentPages({toReview: false});
  const [collapsedSopIds, setCollapsedSopIds] = useState([]);
  const rows = useMemo(() => createRows(result.data, collapsedSopIds), [result.data, collapsedSopIds]);

  // A page of collapsed rows does not lengthen the list, so it would not trigger the request for the next one.
  const {data, fetchNextPage, hasNextPage, isFetching, isError} = result;
  const needsNextPage = rows.at(-1)?.isCollapsed && hasNextPage && !isFetching && !isError;
  useEffect(() => {
    if (needsNextPage) {
      fetchNextPage();
    }
  }, [needsNextPage, data, fetchNextPage]);

  function toggleGroup(sopId) {
    setCollapsedSopIds((ids) => (ids.includes(sopId) ? ids.filter((id) => id !== sopId) : [...ids, sopId]));
  }

  function renderRow({item: {group, isCollapsed, assessment, isLast}}) {
    return group ? (
      <View style={[styles.cardPart, styles.cardTop, isCollapsed && styles.cardBottom]}>
        <GroupHeader group={group} isCollapsed={isCollapsed} onPress={() => toggleGroup(group.sopId)} />
      </View>
    ) : (
      <AssessmentRow assessment={assessment} isLast={isLast} />
    );
  }

  return (
    <PagedList
      result={result}
      data={rows}
      renderItem={renderRow}
      emptyState={<NoAssessments />}
      offlineNote={getText('assessments.list.offlineNote')}
      contentStyle={styles.list}
    />
  );
}

function NoAssessments() {
  const navigation = useNavigation();
  const {getText} = useLocale();
  const isPro = useUser()?.plan === 'pro';
  return (
    <EmptyState
      icon="clipboard-check-outline"
      title={getText('assessments.list.emptyTitle')}
      message={getText('plan.assessmentsMessage')}
    >
      <Button
        label={getText('assessments.create.title')}
        icon={isPro ? 'plus' : 'lock-outline'}
        onPress={() => navigation.navigate('CreateAssessment')}
      />
    </EmptyState>
  );
}

const AssessmentRow = memo(({assessment, isLast}) => {
  const styles = useStyles();
  const navigation = useNavigation();
  const {getText, formatDate} = useLocale();
  const {id, traineeName, attempt, inviteToken, createdAt, status, isOverdue} = assessment;
  const isReopened = ['retraining_required', 'expired'].includes(status);

  function openRow() {
    if (attempt) {
      navigation.navigate('Result', {attemptId: attempt.id});
    } else {
      navigation.navigate('Assessment', {assessmentId: id});
    }
  }

  return (
    <View style={[styles.cardPart, isLast && styles.cardBottom]}>
      <View style={styles.divider} />
      <AttemptRow
        avatarText={getInitials(traineeName)}
        title={traineeName}
        subtitle={
          inviteToken
            ? getText('assessments.list.invited', {date: formatDate(createdAt)})
            : getText('assessments.detail.revoked')
        }
        attempt={attempt}
        pendingStyle={getPendingStyle(assessment)}
        onPress={openRow}
      >
        {isReopened && <StyledChip {...STATUS_STYLES[status]} />}
        {isOverdue && <StyledChip {...OVERDUE_STYLE} />}
      </AttemptRow>
    </View>
  );
});

const useStyles = createStyles((colors) => ({
  list: {gap: 0},
  cardPart: {backgroundColor: colors.surface},
  cardTop: {borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card},
  cardBottom: {borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card, marginBottom: SPACING.md},
  divider: {height: 1, marginHorizontal: 14, backgroundColor: colors.outline},
}));
