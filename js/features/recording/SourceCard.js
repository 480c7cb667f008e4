import {StyleSheet} from 'react-native';
import {Card, Column, Icon, IconBadge, Row, Text} from '../../base/components';
import {SPACING} from '../../base/theme';

/** One way to get a video. `children` show its status, or the reason why it is `disabled`. */
export function SourceCard({icon, title, description, onPress, disabled = false, children}) {
  return (
    <Card role="button" aria-disabled={disabled} onPress={disabled ? undefined : onPress} accessible>
      <Row gap="md">
        <IconBadge icon={icon} tone={disabled ? 'neutral' : 'primary'} />
        <Column isFlexible>
          <Text variant="title" color={disabled ? 'secondaryText' : 'text'}>
            {title}
          </Text>
          <Text variant="small" color="secondaryText">
            {description}
          </Text>
          {children ? <Column style={styles.status}>{children}</Column> : null}
        </Column>
        {!disabled && <Icon name="chevron-right" color="secondaryText" />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({status: {paddingTop: SPACING.sm}});
