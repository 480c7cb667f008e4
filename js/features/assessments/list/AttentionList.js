import {useState} from 'react';
import {listPageItems} from '../../../base/api/pagedQuery';
import {EmptyState, Icon, PagedList, Row, Text, Touchable} from '../../../base/components';
import {useLocale} from '../../../base/i18n';
import {createStyles, RADIUS, SHADOWS, SPACING, useTheme} from '../../../base/theme';
import {Avatar, getInitials} from '../../trainees/Avatar';
import {CardRow} from '../../trainees/CardRow';
import {QualificationRow} from '../../trainees/QualificationRow';
import {OVERDUE_STYLE, STATUS_STYLES} from '../../trainees/statuses';
import {useAttentionPages} from '../queries';

// The server stops counting one above this.
const MAX_COUNT = 99;

const REASONS = {
  to_review: {...STATUS_STYLES.to_review, countName: 'toReview'},
  overdue: {...OVERDUE_STYLE, countName: 'overdue'},
  retraining: {
    ...STATUS_STYLES.retraining_required,
    labelKey: 'assessments.attention.retraining',
    countName: 'retraining',
  },
};

export function formatCount(count) {
  return count > MAX_COUNT ? `${MAX_COUNT}+` : String(count);
}

/** What a manager should act on: results to review, overdue assignments, and people to retrain. */
export function AttentionList() {
  const styles = useStyles();
  const {getText} = useLocale();
  const [chosenReason, setChosenReason] = useState();
  const result = useAttentionPages(chosenReason);
  const firstPage = result.data?.pages[0];
  const reason = chosenReason ?? firstPage?.reason;
  const items = result.isPlaceholderData ? [] : listPageItems(result.data);

  function renderRow({item, index}) {
    const scoreText =
      reason === 'to_review' &&
      (item.score === null
        ? getText('assessments.outcome.noScore')
        : getText('assessments.compare.score', {score: item.score}));
    return (
      <CardRow index={index} count={items.length}>
        <QualificationRow
          qualification={item}
          leading={<Avatar text={getInitials(item.traineeName)} />}
          title={item.traineeName}
          subtitle={[item.sopTitle, scoreText].filter(Boolean).join(' · ')}
          opensResult={reason === 'to_review'}
        />
      </CardRow>
    );
  }

  const header = firstPage && (
    <Row role="tablist" style={styles.tiles}>
      {Object.entries(REASONS).map(([name, {countName, ...tileProps}]) => (
        <ReasonTile
          key={name}
          count={firstPage.counts[countName]}
          isSelected={name === reason}
          onPress={() => setChosenReason(name)}
          {...tileProps}
        />
      ))}
    </Row>
  );
  const emptyState = (
    <EmptyState
      icon="check-all"
      tone="success"
      title={getText(`assessments.attention.empty.${reason ?? 'all'}`)}
      message={getText('assessments.attention.emptyMessage')}
    />
  );
  return (
    <PagedList
      result={result}
      data={items}
      keyExtractor={({traineeId, sopId}) => `${traineeId} ${sopId}`}
      renderItem={renderRow}
      ListHeaderComponent={header}
      emptyState={emptyState}
      contentStyle={styles.list}
    />
  );
}

function ReasonTile({tone, icon, labelKey, count, isSelected, onPress}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const {getText} = useLocale();
  const color = count > 0 ? tone : 'secondaryText';
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.tile, isSelected && {borderColor: colors[tone], backgroundColor: colors[`${tone}Container`]}]}
    >
      <Row gap="xs" style={styles.tileHeading}>
        <Text role={undefined} variant="heading" color={color} maxFontSizeMultiplier={1.2}>
          {formatCount(count)}
        </Text>
        <Icon name={icon} size={20} color={color} />
      </Row>
      <Text variant="caption" maxFontSizeMultiplier={1.3}>
        {getText(labelKey)}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  list: {gap: 0},
  tiles: {alignItems: 'stretch', paddingBottom: SPACING.md},
  tile: {
    flex: 1,
    gap: 2,
    padding: 10,
    borderWidth: 1.5,
    borderColor: colors.surface,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.card,
  },
  tileHeading: {justifyContent: 'space-between'},
}));
