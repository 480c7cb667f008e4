import {StyleSheet, View} from 'react-native';
import {Button, Column, ProgressBar, Text, Thumbnail} from '../../base/components';
import {useLocale} from '../../base/i18n';
import {SPACING} from '../../base/theme';
import {GlassesIllustration} from './GlassesIllustration';

/** `progress` is `{receivedBytes, totalBytes}`, or null until the transfer starts. */
export function ImportProgress({progress, previewUri, onCancel}) {
  const {getText, formatBytes} = useLocale();
  const title = getText('glasses.importingTitle');
  const phaseText = progress
    ? getText('glasses.importProgress', {
        received: formatBytes(progress.receivedBytes),
        total: formatBytes(progress.totalBytes),
      })
    : getText('glasses.joining');

  return (
    <View style={styles.container}>
      {previewUri ? <Thumbnail uri={previewUri} style={styles.preview} /> : <GlassesIllustration />}
      <Text variant="heading" isCentered>
        {title}
      </Text>
      <Column gap="sm" style={styles.progress}>
        <ProgressBar label={title} progress={progress ? progress.receivedBytes / progress.totalBytes : 0} />
        <Text variant="label" isCentered>
          {phaseText}
        </Text>
      </Column>
      <Text variant="small" color="secondaryText" isCentered style={styles.progress}>
        {getText('glasses.importNote')}
      </Text>
      <Button variant="outline" label={getText('common.cancel')} onPress={onCancel} style={styles.cancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.lg, padding: SPACING.lg},
  preview: {width: 200, height: 150},
  progress: {width: '100%', maxWidth: 300},
  cancel: {minWidth: 160},
});
