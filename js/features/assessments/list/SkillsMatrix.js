import {useState} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {listPageItems} from '../../../base/api/pagedQuery';
import {Icon, IconButton, PagedList, Row, Text} from '../../../base/components';
import {useLocale} from '../../../base/i18n';
import {createStyles, RADIUS, SPACING} from '../../../base/theme';
import {useSkillsMatrixPages} from '../queries';
import {MatrixCell} from './MatrixCell';

const MIN_COLUMN_WIDTH = 84;
const HORIZONTAL_PADDING = 52;

function listSops(data) {
  const sopsById = new Map(data?.pages.flatMap((page) => page.sops).map((sop) => [sop.id, sop]));
  return [...sopsById.values()].sort((first, second) => first.title.localeCompare(second.title));
}

/** Trainees by SOPs. The SOP columns turn like pages, so that the names and the titles always stay in view. */
export function SkillsMatrix() {
  const styles = useStyles();
  const result = useSkillsMatrixPages();
  const {width, fontScale} = useWindowDimensions();
  const [firstIndex, setFirstIndex] = useState(0);
  const trainees = listPageItems(result.data);
  const sops = listSops(result.data);
  const columnCount = Math.max(1, Math.floor((width - HORIZONTAL_PADDING) / (MIN_COLUMN_WIDTH * fontScale)) - 1);
  const startIndex = firstIndex < sops.length ? firstIndex : 0;
  const columns = sops.slice(startIndex, startIndex + columnCount);

  const header = trainees.length > 0 && (
    <View style={styles.header}>
      {sops.length > columnCount && (
        <ColumnPager startIndex={startIndex} columnCount={columnCount} total={sops.length} onChange={setFirstIndex} />
      )}
      <ColumnTitles columns={columns} />
    </View>
  );
  return (
    <PagedList
      result={result}
      data={trainees}
      keyExtractor={(trainee) => trainee.traineeName}
      renderItem={({item}) => <TraineeRow trainee={item} columns={columns} />}
      ListHeaderComponent={header || null}
      stickyHeaderIndices={header ? [0] : undefined}
      contentStyle={styles.list}
    />
  );
}

function ColumnPager({startIndex, columnCount, total, onChange}) {
  const styles = useStyles();
  const {getText} = useLocale();
  const endIndex = Math.min(startIndex + columnCount, total);
  return (
    <Row style={styles.pager}>
      <IconButton
        icon="chevron-left"
        label={getText('assessments.matrix.previous')}
        isDisabled={startIndex === 0}
        onPress={() => onChange(Math.max(0, startIndex - columnCount))}
      />
      <Text variant="label" color="secondaryText">
        {getText('assessments.matrix.range', {first: startIndex + 1, last: endIndex, total})}
      </Text>
      <IconButton
        icon="chevron-right"
        label={getText('assessments.matrix.next')}
        isDisabled={endIndex === total}
        onPress={() => onChange(endIndex)}
      />
    </Row>
  );
}

function ColumnTitles({columns}) {
  const styles = useStyles();
  const {getText} = useLocale();
  return (
    <Row style={styles.titles}>
      <View style={styles.name}>
        <Text variant="caption" color="secondaryText">
          {getText('assessments.trainee')}
        </Text>
        <Row gap="xs">
          <Icon name="creation" size={14} color="secondaryText" />
          <Text variant="caption" color="secondaryText" style={styles.legend}>
            {getText('assessments.list.notReviewed')}
          </Text>
        </Row>
      </View>
      {columns.map((sop) => (
        <Text key={sop.id} variant="caption" isCentered numberOfLines={3} style={styles.column}>
          {sop.title}
        </Text>
      ))}
    </Row>
  );
}

function TraineeRow({trainee: {traineeName, cells}, columns}) {
  const styles = useStyles();
  return (
    <Row style={styles.row}>
      <Text variant="label" numberOfLines={3} style={styles.name}>
        {traineeName}
      </Text>
      {columns.map((sop) => (
        <View key={sop.id} style={styles.column}>
          <MatrixCell cell={cells.find((cell) => cell.sopId === sop.id)} labelPrefix={`${traineeName}, ${sop.title}`} />
        </View>
      ))}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  list: {gap: SPACING.xs},
  header: {backgroundColor: colors.background},
  pager: {justifyContent: 'space-between'},
  titles: {alignItems: 'flex-end', paddingHorizontal: 10, paddingVertical: SPACING.sm},
  row: {paddingHorizontal: 10, paddingVertical: 6, borderRadius: RADIUS.field, backgroundColor: colors.surface},
  name: {flex: 1.2},
  legend: {flexShrink: 1},
  column: {flex: 1},
}));
