import {StyleSheet, View} from 'react-native';
import {FONTS, SPACING} from '../theme';
import {Card} from './Card';
import {Icon} from './Icon';
import {Column} from './Stack';
import {Text} from './Text';
import {Touchable} from './Touchable';

/** A row of a settings list or a menu. `trailingIcon` may be null. */
export function ListRow({
  icon,
  iconColor,
  label,
  description,
  value,
  isDestructive,
  trailingIcon = 'chevron-right',
  style,
  ...props
}) {
  const color = isDestructive ? 'error' : 'text';
  return (
    <Touchable style={[styles.row, Boolean(description) && styles.describedRow, style]} {...props}>
      {icon && <Icon name={icon} color={iconColor ?? color} />}
      <View style={styles.texts}>
        <Column style={styles.labels}>
          <Text color={color} style={styles.label}>
            {label}
          </Text>
          {description ? (
            <Text variant="small" color="secondaryText">
              {description}
            </Text>
          ) : null}
        </Column>
        {value ? (
          <Text variant="small" color="secondaryText" style={styles.labels}>
            {value}
          </Text>
        ) : null}
      </View>
      {trailingIcon && <Icon name={trailingIcon} color="secondaryText" />}
    </Touchable>
  );
}

export function SectionTitle({hasPadding = true, children}) {
  return (
    <Text role="heading" variant="label" color="secondaryText" style={hasPadding && styles.sectionTitle}>
      {children}
    </Text>
  );
}

/** A titled card of ListRows. */
export function ListSection({title, children}) {
  return (
    <Column gap="sm">
      {title ? <SectionTitle>{title}</SectionTitle> : null}
      <Card hasPadding={false}>{children}</Card>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 14, minHeight: 56, paddingHorizontal: 16, paddingVertical: 8},
  describedRow: {paddingVertical: SPACING.md},
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  labels: {flexShrink: 1},
  label: {fontFamily: FONTS.medium},
  sectionTitle: {paddingTop: SPACING.xs},
});
