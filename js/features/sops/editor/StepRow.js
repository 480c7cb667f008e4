import {memo} from 'react';
import {Pressable} from 'react-native';
import {useIsActive, useReorderableDrag} from 'react-native-reorderable-list';
import {Card, Column, Icon, IconButton, Text, Thumbnail, Touchable, useIsNarrow} from '../../../base/components';
import {formatClip, getClip} from '../../../base/components/video';
import {useLocale} from '../../../base/i18n';
import {createStyles, SHADOWS, SPACING, TARGET_SIZE} from '../../../base/theme';
import {StepFlags} from '../StepFlags';
import {getWrittenTitle} from './placeholderTitle';

/** A draggable row. Its callbacks take the step's id, so that they stay the same between renders. */
export const StepRow = memo(({step, index, isInvalid, isAiDraft, onOpen, onOpenMenu}) => {
  const styles = useStyles();
  const {getText} = useLocale();
  const startDrag = useReorderableDrag();
  const isDragging = useIsActive();
  const isNarrow = useIsNarrow();
  const clip = getClip(step);
  const title = getWrittenTitle(step).trim();
  const number = index + 1;
  return (
    <Card
      testID="step-row"
      hasPadding={false}
      style={[styles.card, isInvalid && styles.invalid, isDragging && styles.dragging]}
    >
      {/* Screen reader users reorder with the menu's Move up and Move down. */}
      <Pressable aria-hidden tabIndex={-1} testID="drag-handle" onPressIn={startDrag} style={styles.handle}>
        <Icon name="drag" color="secondaryText" />
      </Pressable>
      <Touchable onPress={() => onOpen(step.id)} style={styles.body}>
        {!isNarrow && <Thumbnail uri={step.imageUrl} isCached placeholderIcon="image-outline" style={styles.image} />}
        <Column gap="xs" isFlexible>
          <Text variant="title" color={title ? 'text' : 'secondaryText'} numberOfLines={3}>
            {title || getText('sops.editor.untitled')}
          </Text>
          <Text variant="small" color="secondaryText">
            {getText('sops.editor.stepNumber', {number})}
            {clip && ` · ${formatClip(clip)}`}
          </Text>
          <StepFlags step={step} isAuthor isAiDraft={isAiDraft} />
        </Column>
      </Touchable>
      <IconButton
        icon="dots-vertical"
        color="secondaryText"
        label={getText('sops.editor.stepOptions', {number})}
        onPress={() => onOpenMenu(step.id)}
      />
    </Card>
  );
});

const useStyles = createStyles((colors) => ({
  // The list measures rows to animate them, so the spacing is a margin rather than the container's gap.
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: SPACING.lg,
    marginBottom: 10,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  invalid: {borderColor: colors.error},
  dragging: {borderColor: colors.accent, boxShadow: SHADOWS.raised},
  handle: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    width: TARGET_SIZE.regular,
    touchAction: 'none',
  },
  body: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.sm},
  image: {width: 60, height: 56},
}));
