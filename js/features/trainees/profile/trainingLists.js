import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {Button, ListRow, ListSection, Text} from '../../../base/components';
import {useLocale} from '../../../base/i18n';
import {SPACING} from '../../../base/theme';
import {CardRow} from '../CardRow';
import {QualificationRow} from '../QualificationRow';
import {METHOD_STYLES, RECORD_STYLES} from '../statuses';

const PAGE_SIZE = 20;

const joinParts = (parts) => parts.filter(Boolean).join(' · ');

function getUrgency({isOverdue, status, isArchived}) {
  if (isArchived) {
    return 0;
  }
  if (isOverdue) {
    return 3;
  }
  return status === 'qualified' ? 1 : 2;
}

/** Returns the overdue ones first, then the open, the met and the archived ones. */
export function sortByUrgency(qualifications) {
  return [...qualifications].sort(
    (first, second) => getUrgency(second) - getUrgency(first) || first.sopTitle.localeCompare(second.sopTitle),
  );
}

export function QualificationList({qualifications}) {
  const {getText} = useLocale();

  function renderRow(qualification) {
    const {sopTitle, documentNumber, method, isArchived} = qualification;
    const subtitle = joinParts([
      documentNumber,
      getText(METHOD_STYLES[method].labelKey),
      isArchived && getText('trainees.profile.archived'),
    ]);
    return <QualificationRow qualification={qualification} title={sopTitle} subtitle={subtitle} />;
  }

  return (
    <ExpandableSection
      title={getText('trainees.profile.qualifications')}
      emptyText={getText('trainees.profile.noQualifications')}
      items={sortByUrgency(qualifications)}
      renderRow={renderRow}
    />
  );
}

export function RecordList({records}) {
  const {getText} = useLocale();
  return (
    <ExpandableSection
      title={getText('trainees.profile.records')}
      emptyText={getText('trainees.profile.noRecords')}
      items={records}
      renderRow={(record) => <RecordRow record={record} />}
    />
  );
}

function RecordRow({record}) {
  const {sopTitle, revision, method, outcome, score, assessorName, completedOn, assessmentId, attemptId} = record;
  const navigation = useNavigation();
  const {getText, formatDate} = useLocale();
  const {tone, icon, labelKey} = RECORD_STYLES[outcome];
  const lines = [
    joinParts([getText(labelKey), score?.toString(), formatDate(completedOn)]),
    joinParts([
      getText('trainees.revision', {number: revision}),
      getText(METHOD_STYLES[method].labelKey),
      assessorName,
    ]),
  ];
  return (
    <ListRow
      icon={icon}
      iconColor={tone}
      label={sopTitle}
      description={lines.join('\n')}
      onPress={() =>
        attemptId ? navigation.navigate('Result', {attemptId}) : navigation.navigate('Assessment', {assessmentId})
      }
      style={styles.record}
    />
  );
}

/** A titled card that shows PAGE_SIZE more of `items` on request. */
function ExpandableSection({title, emptyText, items, renderRow}) {
  const {getText} = useLocale();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const shownItems = items.slice(0, limit);
  return (
    <ListSection title={title}>
      {items.length === 0 && (
        <Text variant="small" color="secondaryText" style={styles.emptyText}>
          {emptyText}
        </Text>
      )}
      {shownItems.map((item, index) => (
        <CardRow key={index} index={index} count={shownItems.length}>
          {renderRow(item)}
        </CardRow>
      ))}
      {items.length > limit && (
        <Button label={getText('common.showMore')} variant="text" onPress={() => setLimit(limit + PAGE_SIZE)} />
      )}
    </ListSection>
  );
}

const styles = StyleSheet.create({
  emptyText: {padding: SPACING.lg},
  record: {paddingLeft: 14, paddingRight: SPACING.sm},
});
