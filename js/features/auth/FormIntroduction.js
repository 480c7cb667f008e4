import {StyleSheet} from 'react-native';
import {Column, IconBadge, Text} from '../../base/components';
import {SPACING} from '../../base/theme';

/** The icon, heading and explanation above an account form. */
export function FormIntroduction({icon, title, message}) {
  return (
    <Column gap="sm" style={styles.introduction}>
      <IconBadge icon={icon} size={64} />
      <Text variant="screenTitle" maxFontSizeMultiplier={1.5} style={styles.title}>
        {title}
      </Text>
      <Text color="secondaryText">{message}</Text>
    </Column>
  );
}

const styles = StyleSheet.create({introduction: {paddingBottom: SPACING.md}, title: {paddingTop: SPACING.sm}});
