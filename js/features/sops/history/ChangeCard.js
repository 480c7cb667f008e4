import {Card, Chip, Column, Icon, Row, Text} from '../../../base/components';
import {formatDuration, useLocale} from '../../../base/i18n';
import {createStyles, SPACING} from '../../../base/theme';
import {SHAPES} from '../editor/annotation/geometry';
import {formatPreciseTime} from '../formatPreciseTime';

const KINDS = {
  details: {key: 'sops.editor.details', icon: 'text-box-edit-outline', tone: 'info'},
  captions: {key: 'sops.captions.title', icon: 'closed-caption-outline', tone: 'info'},
  video: {key: 'sops.history.videoChanged', icon: 'video-switch-outline', tone: 'order'},
  reordered: {key: 'sops.history.reordered', icon: 'swap-vertical', tone: 'order'},
  added: {key: 'sops.history.stepAdded', icon: 'plus', tone: 'success'},
  removed: {key: 'sops.history.stepRemoved', icon: 'minus', tone: 'error'},
  edited: {key: 'sops.history.stepEdited', icon: 'pencil-outline', tone: 'info'},
};
const FIELD_KEYS = {
  title: 'sops.editor.titleField',
  description: 'sops.editor.description',
  purpose: 'sops.editor.purpose',
  tools: 'sops.detail.tools',
  detail: 'sops.editor.stepDetail',
  caution: 'sops.editor.caution',
  startSec: 'sops.history.start',
  endSec: 'sops.history.end',
  imageSec: 'sops.editor.image',
  annotation: 'sops.annotation.title',
  isCritical: 'sops.editor.criticalStep',
  needsReview: 'sops.detail.checkWording',
};
const SIDES = {
  before: {key: 'sops.history.before', icon: 'minus', tone: 'error'},
  after: {key: 'sops.history.after', icon: 'plus', tone: 'success'},
};

function formatValue(value, getText) {
  if (typeof value === 'boolean') {
    return getText(value ? 'sops.history.yes' : 'sops.history.no');
  }
  if (value?.shape) {
    return getText(SHAPES[value.shape].key);
  }
  return typeof value === 'number' ? formatPreciseTime(value) : value;
}

/** One result of compareRevisions. */
export function ChangeCard({change}) {
  const {getText} = useLocale();
  const {key, icon, tone} = KINDS[change.kind];
  return (
    <Card>
      <Column gap="sm">
        <Chip label={getText(key, {number: change.number})} icon={icon} tone={tone} />
        {change.number && <Text variant="title">{(change.after ?? change.before).title}</Text>}
        {change.fields?.map((field) => (
          <Column key={field} gap="xs">
            <Text variant="caption" color="secondaryText">
              {getText(FIELD_KEYS[field])}
            </Text>
            <FieldValue side="before" text={formatValue(change.before[field], getText)} />
            <FieldValue side="after" text={formatValue(change.after[field], getText)} />
          </Column>
        ))}
        {change.captionChanges?.map(({index, before, after}) => (
          <Column key={index} gap="xs">
            <Text variant="caption" color="secondaryText">
              {formatDuration(after.startSec)}
            </Text>
            <FieldValue side="before" text={before.isHidden ? null : before.text} />
            <FieldValue side="after" text={after.isHidden ? null : after.text} />
          </Column>
        ))}
      </Column>
    </Card>
  );
}

function FieldValue({side, text}) {
  const styles = useStyles();
  const {getText} = useLocale();
  const {key, icon, tone} = SIDES[side];
  if (!text) {
    return null;
  }
  return (
    <Row style={[styles.value, styles[side]]}>
      <Icon name={icon} size={18} color={tone} />
      <Text aria-label={getText(key, {text})} variant="small" color={tone} style={styles.text}>
        {text}
      </Text>
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  value: {alignItems: 'flex-start', padding: SPACING.sm, borderRadius: SPACING.sm},
  before: {backgroundColor: colors.errorContainer},
  after: {backgroundColor: colors.successContainer},
  text: {flex: 1},
}));
