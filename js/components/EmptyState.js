import {StyleSheet, View} from 'react-native';
import {SPACING} from '../theme';
import {IconBadge} from './IconBadge';
import {Column} from './Stack';
import {Text} from './Text';

/** A centered message under an `illustration` or an `icon`; `children` are its buttons. */
export function EmptyState({illustration, icon, tone = 'info', title, message, children}) {
  return (
    <View style={styles.container}>
      {illustration ?? <IconBadge icon={icon} tone={tone} size={96} />}
      <Column gap="sm" style={styles.texts}>
        <Text variant="heading" isCentered>
          {title}
        </Text>
        {message ? (
          <Text color="secondaryText" isCentered>
            {message}
          </Text>
        ) : null}
      </Column>
      {children ? (
        <Column gap="sm" style={styles.actions}>
          {children}
        </Column>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.lg, padding: SPACING.lg},
  texts: {maxWidth: 340},
  actions: {minWidth: 160, maxWidth: '100%', paddingTop: SPACING.xs},
});
