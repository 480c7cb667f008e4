import {StyleSheet} from 'react-native';
import {Column, Icon, IconButton, Row, Text, Thumbnail, Touchable, useIsNarrow} from '../../../../base/components';
import {formatClip, getClip} from '../../../../base/components/video';
import {useLocale} from '../../../../base/i18n';
import {SPACING, TARGET_SIZE} from '../../../../base/theme';

/** A step's number and clip, which a tap plays, and its commands. `onMerge` is false for the last step. */
export function CheckCardHeader({step, number, onPlay, onTrim, onMerge, onDelete}) {
  const {getText} = useLocale();
  const isNarrow = useIsNarrow();
  const clip = getClip(step);
  const renderCommand = (icon, key, onPress) => (
    <IconButton icon={icon} color="secondaryText" label={getText(key)} onPress={onPress} />
  );
  return (
    <Row gap={null} style={styles.header}>
      <Touchable
        accessibilityHint={getText('sops.check.playStep', {number})}
        disabled={!clip}
        onPress={onPlay}
        style={styles.clip}
      >
        {!isNarrow && <Thumbnail uri={step.imageUrl} isCached placeholderIcon="image-outline" style={styles.image} />}
        <Column isFlexible>
          <Text variant="label">{getText('sops.editor.stepNumber', {number})}</Text>
          {clip && (
            <Row gap={null}>
              <Icon name="play" size={16} color="primary" />
              <Text variant="caption" color="primary" style={styles.time}>
                {formatClip(clip)}
              </Text>
            </Row>
          )}
        </Column>
      </Touchable>
      {onMerge && renderCommand('call-merge', 'sops.editor.merge', onMerge)}
      {renderCommand('content-cut', 'sops.editor.clip', onTrim)}
      {renderCommand('delete-outline', 'sops.editor.deleteStep', onDelete)}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {paddingLeft: 10, paddingVertical: 6},
  clip: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10, minHeight: TARGET_SIZE.regular},
  image: {width: 56, height: 42, borderRadius: SPACING.sm},
  time: {flexShrink: 1},
});
