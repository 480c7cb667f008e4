import {useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {Icon, Row, Text, useIsShortWindow} from '../../../base/components';
import {useLocale} from '../../../base/i18n';
import {SPACING} from '../../../base/theme';
import {FilterButton, useGroupOptions} from '../../trainees/FilterButton';
import {OVERDUE_STYLE, STATUS_STYLES} from '../../trainees/statuses';
import {useTrainingTotals} from '../queries';
import {MatrixGrid} from './MatrixGrid';

const LEGEND_STYLES = {...STATUS_STYLES, overdue: OVERDUE_STYLE};

/** People by SOPs, with filters above and the legend, which also holds the totals, below. */
export function SkillsMatrix() {
  const {getText} = useLocale();
  const [chosenGroupId, setChosenGroupId] = useState();
  const [status, setStatus] = useState();
  const groupOptions = useGroupOptions();
  const groupId = groupOptions.find(({value}) => value === chosenGroupId)?.value;
  const totals = useTrainingTotals(groupId).data;
  const counts = totals && {...totals.statusCounts, overdue: totals.overdueCount};
  const statusOptions = [
    {value: undefined, label: getText('assessments.matrix.allStatuses')},
    ...Object.entries(LEGEND_STYLES).map(([value, {labelKey}]) => ({
      value,
      label: getText(labelKey),
      detail: counts?.[value].toString(),
    })),
  ];
  return (
    <>
      <Row style={styles.filters}>
        <FilterButton
          title={getText('trainees.groups.group')}
          options={groupOptions}
          value={groupId}
          onChange={setChosenGroupId}
        />
        <FilterButton
          title={getText('assessments.matrix.status')}
          options={statusOptions}
          value={status}
          onChange={setStatus}
        />
      </Row>
      <MatrixGrid key={`${groupId} ${status}`} filter={{groupId, status}} totals={totals} />
      <Legend counts={counts} />
    </>
  );
}

function Legend({counts}) {
  const {getText} = useLocale();
  const entries = Object.entries(LEGEND_STYLES).map(([name, {tone, icon, labelKey}]) => (
    <Row key={name} gap="xs">
      <Icon name={icon} size={16} color={tone} />
      <Text variant="caption" color="secondaryText" maxFontSizeMultiplier={1.3}>
        {`${getText(labelKey)} `}
        <Text variant="caption" maxFontSizeMultiplier={1.3}>
          {counts?.[name]}
        </Text>
      </Text>
    </Row>
  ));
  return useIsShortWindow() ? (
    <ScrollView
      horizontal
      tabIndex={0}
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.legend}
    >
      {entries}
    </ScrollView>
  ) : (
    <View style={[styles.legend, styles.wrapping]}>{entries}</View>
  );
}

const styles = StyleSheet.create({
  filters: {paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs},
  scroller: {flexGrow: 0, flexShrink: 0},
  legend: {
    flexDirection: 'row',
    columnGap: SPACING.md,
    rowGap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  wrapping: {flexWrap: 'wrap'},
});
