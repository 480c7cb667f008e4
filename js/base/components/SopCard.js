import {StyleSheet} from 'react-native';
import {Card} from './Card';
import {ProgressBar} from './ProgressBar';
import {Column, Row} from './Stack';
import {Text} from './Text';
import {Thumbnail} from './Thumbnail';
import {Touchable} from './Touchable';
import {useIsNarrow} from './useIsNarrow';
import {formatDuration} from '../i18n';
import {SPACING} from '../theme';

/**
 * A Library card. `children` are its status chips; `actions` are buttons, kept outside the card's own button.
 * `progress` (0 to 1) adds a bar. `thumbnail` holds the props of its Thumbnail.
 */
export function SopCard({title, subtitle, thumbnail, durationSec, progress, onPress, actions, children}) {
  const isNarrow = useIsNarrow();
  const Body = onPress ? Touchable : Row;
  return (
    <Card hasPadding={false} testID="sop-card">
      <Body onPress={onPress} style={styles.body}>
        <Thumbnail
          badge={durationSec ? formatDuration(durationSec) : null}
          style={isNarrow ? styles.narrowThumbnail : styles.thumbnail}
          {...thumbnail}
        />
        <Column gap="xs" isFlexible>
          <Text variant="title" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="small" color="secondaryText">
            {subtitle}
          </Text>
          <Row gap="xs" isWrapping>
            {children}
          </Row>
          {typeof progress === 'number' && <ProgressBar progress={progress} label={subtitle} style={styles.progress} />}
        </Column>
      </Body>
      {actions ? (
        <Row isWrapping gap="xs" style={styles.actions}>
          {actions}
        </Row>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  body: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: 10},
  thumbnail: {width: 104, height: 88},
  narrowThumbnail: {width: 80, height: 76},
  progress: {marginTop: SPACING.xs},
  actions: {justifyContent: 'flex-end', marginTop: -SPACING.md, paddingHorizontal: SPACING.sm},
});
