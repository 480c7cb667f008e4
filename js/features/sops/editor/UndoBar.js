import {useEffect} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import {Text, Touchable} from '../../../base/components';
import {useLocale} from '../../../base/i18n';
import {createStyles, RADIUS, SHADOWS, SPACING, TARGET_SIZE} from '../../../base/theme';

const MESSAGE_KEYS = {
  deleted: 'sops.editor.stepDeleted',
  cleared: 'sops.check.detailCleared',
  marked: 'sops.editor.boundaryMarked',
  merged: 'sops.editor.stepsMerged',
  mergedApart: 'sops.editor.stepsMergedApart',
  split: 'sops.editor.stepSplit',
};

/** Offers the draft's `undo`. It has no timeout: the next edit dismisses it. */
export function UndoBar({undo, onUndo, style}) {
  const styles = useStyles();
  const {getText} = useLocale();
  const message = getText(MESSAGE_KEYS[undo.kind]);
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [undo, message]);
  return (
    <View style={[styles.bar, style]}>
      <Text variant="small" color="onInverseSurface" style={styles.message}>
        {message}
      </Text>
      <Touchable onPress={onUndo} style={styles.button}>
        <Text variant="label" color="inversePrimary">
          {getText('common.undo')}
        </Text>
      </Touchable>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    borderRadius: RADIUS.field,
    backgroundColor: colors.inverseSurface,
    boxShadow: SHADOWS.raised,
  },
  message: {flex: 1},
  button: {minHeight: TARGET_SIZE.regular, justifyContent: 'center', paddingHorizontal: SPACING.lg},
}));
