import {StyleSheet} from 'react-native';
import {Card, Column, Icon, Text, Thumbnail} from '../../base/components';
import {useLocale} from '../../base/i18n';
import {SPACING, useTheme} from '../../base/theme';
import {getAccessibleFileLabel, getDurationLabel, getFileName} from './fileLabels';

export function FileRow({file, isSelected, isDisabled, onToggle}) {
  const locale = useLocale();
  const {colors} = useTheme();
  return (
    <Card
      role="checkbox"
      aria-checked={isSelected}
      aria-label={getAccessibleFileLabel(file, locale)}
      isDisabled={isDisabled}
      onPress={onToggle}
      style={[styles.row, {borderColor: isSelected ? colors.accent : colors.surface}]}
    >
      <Thumbnail
        uri={file.previewUri}
        badge={getDurationLabel(file)}
        placeholderIcon={file.isVideo ? 'video-outline' : 'image-outline'}
        style={styles.preview}
      />
      <Column isFlexible>
        <Text variant="label">{getFileName(file, locale)}</Text>
        <Text variant="small" color="secondaryText">
          {locale.formatBytes(file.sizeBytes)}
        </Text>
      </Column>
      <Icon
        name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
        color={isSelected ? 'primary' : 'secondaryText'}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.sm,
    paddingRight: SPACING.md,
    borderWidth: 2,
  },
  preview: {width: 80, height: 60},
});
