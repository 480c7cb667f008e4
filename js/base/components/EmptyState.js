import {StyleSheet, View} from 'react-native';
import {SPACING} from '../theme';
import {IconBadge} from './IconBadge';
import {Column} from './Stack';
import {Text} from './Text';
import {useIsShortWindow} from './useIsShortWindow';

/** A centered message under an `illustration` or an `icon`; `children` are its buttons. */
export function EmptyState({illustration, icon, tone = 'info', title, message, children}) {
  const isShortWindow = useIsShortWindow();
  return (
    <View style={[styles.container, isShortWindow && styles.shortContainer]}>
      {illustration ?? <IconBadge icon={icon} tone={tone} size={isShortWindow ? 56 : 96} />}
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
  shortContainer: {gap: SPACING.sm, paddingVertical: 0},
  texts: {maxWidth: 340},
  actions: {minWidth: 160, maxWidth: '100%', paddingTop: SPACING.xs},
});
