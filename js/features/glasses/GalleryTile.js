import dayjs from 'dayjs';
import {StyleSheet} from 'react-native';
import {Card, Chip, Column, Row, Text, Thumbnail} from '../../base/components';
import {useLocale} from '../../base/i18n';
import {SPACING} from '../../base/theme';
import {getDurationErrorCode} from './durationLimits';
import {getAccessibleFileLabel, getDurationLabel} from './fileLabels';

const LABEL_KEYS_BY_DURATION_ERROR = {too_short: 'glasses.tooShort', too_long: 'glasses.tooLong'};

function getChip(file, getText) {
  const durationErrorCode = getDurationErrorCode(file);
  if (durationErrorCode) {
    return {icon: 'timer-outline', tone: 'warning', label: getText(LABEL_KEYS_BY_DURATION_ERROR[durationErrorCode])};
  }
  const percent = Math.floor((100 * file.downloadedBytes) / file.sizeBytes);
  return percent > 0 ? {icon: 'download', tone: 'info', label: getText('glasses.partlyImported', {percent})} : null;
}

export function GalleryTile({file, onPress}) {
  const locale = useLocale();
  const {getText, formatBytes, formatDay, language} = locale;
  const chip = getChip(file, getText);

  return (
    <Card
      aria-label={[getAccessibleFileLabel(file, locale), chip?.label].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.tile}
    >
      <Thumbnail uri={file.previewUri} badge={getDurationLabel(file)} style={styles.preview} />
      <Column style={styles.texts}>
        <Text variant="label">{formatDay(file.capturedAtMs)}</Text>
        <Row isWrapping style={styles.facts}>
          <Text variant="small" color="secondaryText">
            {dayjs(file.capturedAtMs).locale(language).format('LT')}
          </Text>
          <Text variant="small" color="secondaryText">
            {formatBytes(file.sizeBytes)}
          </Text>
        </Row>
        {chip && <Chip {...chip} style={styles.chip} />}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {flex: 1, padding: 6},
  preview: {width: '100%', aspectRatio: 4 / 3},
  texts: {paddingHorizontal: SPACING.xs, paddingTop: SPACING.sm, paddingBottom: SPACING.xs},
  facts: {justifyContent: 'space-between', columnGap: SPACING.xs, rowGap: 0},
  chip: {marginTop: SPACING.xs},
});
