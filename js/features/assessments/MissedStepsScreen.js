import {View} from 'react-native';
import {Card, Chip, Column, EmptyState, QueryLoader, Row, Screen, Text, TitleBar} from '../../base/components';
import {useLocale} from '../../base/i18n';
import {createStyles, RADIUS, SPACING} from '../../base/theme';
import {VERDICT_STYLES} from './outcomes';
import {useMissedSteps} from './queries';

/** The steps of the SOP `sopId`, most missed first. `sopTitle` is its heading. */
export function MissedStepsScreen({
  route: {
    params: {sopId, sopTitle},
  },
}) {
  const {getText} = useLocale();
  const title = getText('assessments.missedSteps.title');
  return (
    <QueryLoader result={useMissedSteps(sopId)} title={title}>
      {({resultCount, items}) => (
        <Screen header={<TitleBar title={title} />}>
          <Column gap="xs">
            <Text variant="heading">{sopTitle}</Text>
            {resultCount > 0 && (
              <Text color="secondaryText">{getText('assessments.missedSteps.resultCount', {count: resultCount})}</Text>
            )}
          </Column>
          {resultCount > 0 ? (
            items.map((step) => <StepMisses key={step.stepId} step={step} resultCount={resultCount} />)
          ) : (
            <EmptyState
              icon="chart-bar"
              title={getText('assessments.missedSteps.emptyTitle')}
              message={getText('assessments.missedSteps.emptyMessage')}
            />
          )}
        </Screen>
      )}
    </QueryLoader>
  );
}

function StepMisses({step: {index, title, isCritical, missedCount, partlyCount}, resultCount}) {
  const styles = useStyles();
  const {getText} = useLocale();
  const renderChip = (verdict, count) => {
    const {labelKey, ...chipProps} = VERDICT_STYLES[verdict];
    return count > 0 && <Chip label={`${getText(labelKey)} · ${count}`} {...chipProps} />;
  };
  const hasMisses = missedCount + partlyCount > 0;
  return (
    <Card style={styles.card}>
      <Text variant="title">{`${index + 1}. ${title}`}</Text>
      {hasMisses && (
        <View aria-hidden style={styles.track}>
          <View style={[styles.missed, {width: `${(100 * missedCount) / resultCount}%`}]} />
          <View style={[styles.partly, {width: `${(100 * partlyCount) / resultCount}%`}]} />
        </View>
      )}
      <Row gap="xs" isWrapping>
        {renderChip('missed', missedCount)}
        {renderChip('partly', partlyCount)}
        {!hasMisses && <Chip tone="success" icon="check-circle" label={getText('assessments.missedSteps.never')} />}
        {isCritical && <Chip icon="alert-octagon-outline" label={getText('assessments.evidence.critical')} />}
      </Row>
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  card: {gap: SPACING.sm, padding: 14},
  track: {
    flexDirection: 'row',
    height: 8,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.neutralContainer,
    overflow: 'hidden',
  },
  missed: {backgroundColor: colors.error},
  partly: {backgroundColor: colors.action},
}));
