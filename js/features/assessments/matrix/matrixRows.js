import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {Icon, Text, Touchable, useIsShortWindow} from '../../../base/components';
import {useLocale} from '../../../base/i18n';
import {createStyles, FONTS, RADIUS, SPACING, useTheme} from '../../../base/theme';
import {OVERDUE_STYLE, STATUS_STYLES} from '../../trainees/statuses';
import {COLUMN_WIDTH, NAME_WIDTH, ROW_HEIGHT} from './matrixLayout';

const TITLE_HEIGHT = 132;
const SHORT_TITLE_HEIGHT = 96;
// Rows and columns have fixed sizes. The pages that they open show the same text at any size.
const TEXT_PROPS = {maxFontSizeMultiplier: 1.15};

/** One line of the grid: `pinnedContent` stays at the left edge, and `children` are the cells from `startIndex` on. */
function GridLine({pinnedContent, startIndex, offsetX, style, children}) {
  const styles = useStyles();
  const pinnedStyle = useAnimatedStyle(() => ({transform: [{translateX: offsetX.value}]}));
  return (
    <View style={[styles.line, style]}>
      <Animated.View style={[styles.pinned, pinnedStyle]}>{pinnedContent}</Animated.View>
      <View style={{width: startIndex * COLUMN_WIDTH}} />
      {children}
    </View>
  );
}

/** The SOP titles with their totals, beside the share of all assignments that are met. */
export function MatrixHeader({columns, totals, ...lineProps}) {
  const styles = useStyles();
  const navigation = useNavigation();
  const {getText} = useLocale();
  const titleHeight = useIsShortWindow() ? SHORT_TITLE_HEIGHT : TITLE_HEIGHT;

  function renderColumn({id, title}) {
    const counts = totals?.sops.find(({sopId}) => sopId === id);
    return (
      <Touchable
        key={id}
        accessibilityHint={counts && getText('trainees.qualifiedOn', counts)}
        onPress={() => navigation.navigate('MissedSteps', {sopId: id, sopTitle: title})}
        style={styles.column}
      >
        <View style={[styles.titleBox, {height: titleHeight}]}>
          <View style={[styles.title, {width: titleHeight - SPACING.sm}]}>
            <Text variant="caption" numberOfLines={2} {...TEXT_PROPS}>
              {title}
            </Text>
          </View>
        </View>
        <Text variant="caption" color="secondaryText" numberOfLines={1} maxFontSizeMultiplier={1} style={styles.count}>
          {counts ? `${Math.floor((100 * counts.qualifiedCount) / counts.assignedCount)}%` : ' '}
        </Text>
      </Touchable>
    );
  }

  const summary = totals?.assignedCount > 0 && (
    <View accessible style={styles.summary}>
      <Text role={undefined} variant="screenTitle" color="primary" {...TEXT_PROPS}>
        {`${Math.floor((100 * totals.statusCounts.qualified) / totals.assignedCount)}%`}
      </Text>
      <Text variant="caption" {...TEXT_PROPS}>
        {getText(STATUS_STYLES.qualified.labelKey)}
      </Text>
      <Text variant="caption" color="secondaryText" style={styles.count} {...TEXT_PROPS}>
        {`${getText('trainees.personCount', {count: totals.traineeCount})}\n${getText('trainees.sopCount', {count: totals.sops.length})}`}
      </Text>
    </View>
  );
  return (
    <GridLine pinnedContent={summary} {...lineProps}>
      {columns.map(renderColumn)}
    </GridLine>
  );
}

export const MatrixRow = memo(({trainee, columns, getCell, ...lineProps}) => {
  const styles = useStyles();
  const navigation = useNavigation();
  const {getText} = useLocale();
  const {traineeId, name, qualifiedCount, assignedCount} = trainee;
  const nameButton = (
    <Touchable
      accessibilityHint={getText('trainees.qualifiedOn', {qualifiedCount, assignedCount})}
      onPress={() => navigation.navigate('Trainee', {traineeId})}
      style={styles.name}
    >
      <Text variant="label" numberOfLines={1} {...TEXT_PROPS}>
        {name}
      </Text>
      <Text
        variant="caption"
        color="secondaryText"
        style={styles.count}
        {...TEXT_PROPS}
      >{`${qualifiedCount}/${assignedCount}`}</Text>
    </Touchable>
  );
  return (
    <GridLine pinnedContent={nameButton} style={styles.row} {...lineProps}>
      {columns.map((sop) => (
        <MatrixCell key={sop.id} cell={getCell(traineeId, sop.id)} label={`${name}, ${sop.title}`} />
      ))}
    </GridLine>
  );
});

/** `cell` is null when the SOP is not assigned, and undefined while it loads. */
const MatrixCell = memo(({cell, label}) => {
  const styles = useStyles();
  const {colors} = useTheme();
  const navigation = useNavigation();
  const {getText} = useLocale();
  if (!cell) {
    return (
      <View style={styles.cell}>
        <View style={cell === null ? styles.unassigned : [styles.marker, styles.loading]} />
      </View>
    );
  }
  const {tone, icon, labelKey} = STATUS_STYLES[cell.status];
  return (
    <Touchable
      aria-label={[label, getText(labelKey), cell.isOverdue && getText(OVERDUE_STYLE.labelKey)]
        .filter(Boolean)
        .join(', ')}
      onPress={() => navigation.navigate('Assessment', {assessmentId: cell.assessmentId})}
      style={styles.cell}
    >
      <View style={[styles.marker, {backgroundColor: colors[`${tone}Container`]}, cell.isOverdue && styles.overdue]}>
        <Icon name={icon} size={20} color={tone} />
      </View>
      {cell.isOverdue && (
        <View style={styles.badge}>
          <Icon name={OVERDUE_STYLE.icon} size={15} color={OVERDUE_STYLE.tone} />
        </View>
      )}
    </Touchable>
  );
});

const useStyles = createStyles((colors) => ({
  line: {flexDirection: 'row', borderBottomWidth: 1, borderColor: colors.outline},
  row: {height: ROW_HEIGHT},
  pinned: {
    zIndex: 1,
    width: NAME_WIDTH,
    backgroundColor: colors.surface,
    borderRightWidth: 1,
    borderColor: colors.outline,
  },
  summary: {flex: 1, justifyContent: 'flex-end', paddingLeft: SPACING.lg, paddingBottom: SPACING.sm},
  name: {height: ROW_HEIGHT, justifyContent: 'center', paddingLeft: SPACING.lg, paddingRight: SPACING.xs},
  count: {fontFamily: FONTS.regular},
  column: {width: COLUMN_WIDTH, alignItems: 'center', paddingBottom: SPACING.sm},
  titleBox: {width: COLUMN_WIDTH, alignItems: 'center', justifyContent: 'center'},
  title: {transform: [{rotate: '-90deg'}]},
  cell: {width: COLUMN_WIDTH, height: ROW_HEIGHT, alignItems: 'center', justifyContent: 'center'},
  marker: {width: 36, height: 36, alignItems: 'center', justifyContent: 'center', borderRadius: 10},
  overdue: {borderWidth: 1.5, borderColor: colors.error},
  loading: {backgroundColor: colors.background},
  unassigned: {width: 10, height: 2, borderRadius: RADIUS.pill, backgroundColor: colors.outline},
  badge: {position: 'absolute', top: 1, right: 1, borderRadius: RADIUS.pill, backgroundColor: colors.surface},
}));
