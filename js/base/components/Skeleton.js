import {StyleSheet, View} from 'react-native';
import {useLocale} from '../i18n';
import {RADIUS, SPACING, useTheme} from '../theme';
import {Card} from './Card';
import {Column} from './Stack';

export function SkeletonBlock({width = '100%', height = 14, radius = RADIUS.field, style}) {
  const {colors} = useTheme();
  return <View style={[{width, height, borderRadius: radius, backgroundColor: colors.neutralContainer}, style]} />;
}

/** The loading state of a list of cards. */
export function SkeletonList({rowCount = 4, style}) {
  const {getText} = useLocale();
  return (
    <Column accessible role="progressbar" aria-label={getText('common.loading')} gap="md" style={style}>
      {Array.from({length: rowCount}, (_value, index) => (
        <Card key={index} style={styles.card}>
          <SkeletonBlock width={96} height={80} />
          <Column gap="md" isFlexible>
            <SkeletonBlock width="85%" height={16} />
            <SkeletonBlock width="50%" />
            <SkeletonBlock width={72} height={22} />
          </Column>
        </Card>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({card: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: 10}});
