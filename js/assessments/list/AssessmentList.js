import {useNavigation} from '@react-navigation/native';
import {memo, useMemo} from 'react';
import {View} from 'react-native';
import {listPageItems} from '../../api/pagedQuery';
import {useUser} from '../../auth/useUser';
import {Button, Column, EmptyState, PagedList, Row, Text, Thumbnail} from '../../components';
import {useLocale} from '../../i18n';
import {createStyles, RADIUS, SPACING} from '../../theme';
import {AttemptRow, getInitials} from '../AttemptRow';
import {useAssessmentPages} from '../queries';

/** One row for each assessment. The first and last rows of an SOP draw the top and bottom of its card. */
function createRows(data) {
  const groupsBySopId = new Map(data?.pages.flatMap((page) => page.groups).map((group) => [group.sopId, group]));
  return listPageItems(data).map((assessment, index, assessments) => ({
    assessment,
    group: assessments[index - 1]?.sopId === assessment.sopId ? null : groupsBySopId.get(assessment.sopId),
    isLast: assessments[index + 1]?.sopId !== assessment.sopId,
  }));
}

const getRowKey = (row) => row.assessment.id;

export function AssessmentList({toReview}) {
  const styles = useStyles();
  const {getText} = useLocale();
  const result = useAssessmentPages({toReview});
  const rows = useMemo(() => createRows(result.data), [result.data]);
  const emptyState = toReview ? (
    <EmptyState
      icon="check-all"
      tone="success"
      title={getText('assessments.list.allReviewedTitle')}
      message={getText('assessments.list.allReviewedMessage')}
    />
  ) : (
    <NoAssessments />
  );
  return (
    <PagedList
      result={result}
      data={rows}
      keyExtractor={getRowKey}
      renderItem={({item}) => <AssessmentRow {...item} toReview={toReview} />}
      emptyState={emptyState}
      offlineNote={getText('assessments.list.offlineNote')}
      hasFloatingButton={!toReview && rows.length > 0}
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

const AssessmentRow = memo(({assessment, group, isLast, toReview}) => {
  const styles = useStyles();
  const navigation = useNavigation();
  const {getText, formatDate} = useLocale();
  const {id, traineeName, attempts, inviteToken, createdAt} = assessment;
  const attempt = (toReview && attempts.find((item) => item.toReview)) || attempts[0];

  function openRow() {
    if (attempt) {
      navigation.navigate('Result', {attemptId: attempt.id});
    } else {
      navigation.navigate('Assessment', {assessmentId: id});
    }
  }

  return (
    <View style={[styles.cardPart, group && styles.cardTop, isLast && styles.cardBottom]}>
      {group && <GroupHeader group={group} />}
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
        onPress={openRow}
      />
    </View>
  );
});

function GroupHeader({group: {sopTitle, thumbnailUrl, assessmentCount, passedCount, mostMissedStep}}) {
  const styles = useStyles();
  const {getText} = useLocale();
  return (
    <Row gap="md" style={styles.groupHeader}>
      <Thumbnail uri={thumbnailUrl} isCached style={styles.thumbnail} />
      <Column isFlexible>
        <Text role="heading" variant="title" numberOfLines={2}>
          {sopTitle}
        </Text>
        <Text variant="small" color="secondaryText">
          {getText('assessments.list.passedCount', {passedCount, total: assessmentCount})}
        </Text>
        {mostMissedStep && (
          <Text variant="small" color="secondaryText" numberOfLines={2}>
            {getText('assessments.list.mostMissed', {number: mostMissedStep.index + 1, title: mostMissedStep.title})}
          </Text>
        )}
      </Column>
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  list: {gap: 0},
  cardPart: {backgroundColor: colors.surface},
  cardTop: {borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card},
  cardBottom: {borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card, marginBottom: SPACING.md},
  divider: {height: 1, marginHorizontal: 14, backgroundColor: colors.outline},
  groupHeader: {padding: 14},
  thumbnail: {width: 60, height: 48},
}));
