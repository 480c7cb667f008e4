import {StyleSheet} from 'react-native';
import {deleteGroupAssignment} from '../../../base/api/trainees';
import {Column, Icon, IconButton, ListSection, Row, Text, useConfirm} from '../../../base/components';
import {useLocale} from '../../../base/i18n';
import {SPACING} from '../../../base/theme';
import {useTrainingMutation} from '../queries';
import {METHOD_STYLES} from '../statuses';

/** The SOPs that are assigned to whoever joins `group`. */
export function GroupAssignments({group}) {
  const {getText, formatDate} = useLocale();
  const confirmAction = useConfirm();
  const removal = useTrainingMutation((api, sopId) => deleteGroupAssignment(api, group.id, sopId));

  async function confirmRemoval({sopId, sopTitle}) {
    const isConfirmed = await confirmAction({
      title: getText('trainees.groups.unassign', {title: sopTitle}),
      message: getText('trainees.groups.unassignMessage'),
      confirmLabel: getText('trainees.groups.unassignConfirm'),
    });
    if (isConfirmed) {
      removal.mutate(sopId);
    }
  }

  function renderRow(assignment) {
    const {sopId, sopTitle, method, dueOn} = assignment;
    const {icon, labelKey} = METHOD_STYLES[method];
    const details = [getText(labelKey), dueOn && getText('trainees.dueOn', {date: formatDate(dueOn)})];
    return (
      <Row key={sopId} style={styles.row}>
        <Icon name={icon} color="primary" />
        <Column isFlexible>
          <Text variant="title">{sopTitle}</Text>
          <Text variant="small" color="secondaryText">
            {details.filter(Boolean).join(' · ')}
          </Text>
        </Column>
        <IconButton
          icon="close"
          color="secondaryText"
          label={getText('trainees.groups.unassign', {title: sopTitle})}
          isDisabled={removal.isPending}
          onPress={() => confirmRemoval(assignment)}
        />
      </Row>
    );
  }

  if (group.assignments.length === 0) {
    return null;
  }
  return <ListSection title={getText('trainees.groups.assignments')}>{group.assignments.map(renderRow)}</ListSection>;
}

const styles = StyleSheet.create({row: {gap: 14, paddingLeft: SPACING.lg, paddingVertical: 10}});
