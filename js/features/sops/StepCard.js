import {View} from 'react-native';
import {Card, Column, Text, Thumbnail, Touchable, useIsNarrow} from '../../base/components';
import {formatDuration, useLocale} from '../../base/i18n';
import {createStyles, RADIUS, SPACING} from '../../base/theme';
import {AnnotatedImage} from './AnnotatedImage';
import {Caution} from './Caution';
import {StepFlags} from './StepFlags';

// Longer text runs under the image, at the card's full width.
const MAX_SHORT_TITLE_LENGTH = 70;
const MAX_SHORT_DETAIL_LENGTH = 50;

/** A numbered step. `onPress` plays it, or only selects it if it has no time. `children` are buttons under it. */
export function StepCard({
  step,
  index,
  onPress,
  isActive = false,
  isCached = false,
  isAuthor = false,
  isAiDraft,
  children,
}) {
  const styles = useStyles();
  const {getText} = useLocale();
  const isNarrow = useIsNarrow();
  const time = step.startSec === null ? null : formatDuration(step.startSec);
  const isPlayable = Boolean(onPress && time);
  const Body = onPress ? Touchable : View;
  const buttonProps = {
    onPress,
    'aria-current': isActive,
    accessibilityState: {selected: isActive},
    accessibilityHint: isPlayable ? getText('sops.detail.playFrom', {time}) : undefined,
  };
  const imageProps = {isCached, badge: time, badgeIcon: isPlayable ? 'play' : null};
  const isTitleShort = step.title.length <= MAX_SHORT_TITLE_LENGTH;
  const title = <Text variant="title">{step.title}</Text>;
  const isDetailShort = isTitleShort && !isNarrow && step.detail.length <= MAX_SHORT_DETAIL_LENGTH;
  const detail = step.detail ? (
    <Text variant="small" color="secondaryText">
      {step.detail}
    </Text>
  ) : null;

  return (
    <Card testID="step-card" hasPadding={false} style={[styles.card, isActive && styles.active]}>
      <Body style={styles.body} {...(onPress && buttonProps)}>
        <View style={styles.header}>
          <View style={styles.number}>
            <Text variant="label" color="info" maxFontSizeMultiplier={1.3}>
              {index + 1}
            </Text>
          </View>
          <Column gap="xs" isFlexible style={styles.texts}>
            {isTitleShort && title}
            {isDetailShort && detail}
            <StepFlags step={step} isAuthor={isAuthor} isAiDraft={isAiDraft} />
          </Column>
          {(step.imageUrl || time) && !step.annotation ? (
            <Thumbnail uri={step.imageUrl} {...imageProps} style={isNarrow ? styles.narrowImage : styles.image} />
          ) : null}
        </View>
        {!isTitleShort && title}
        <AnnotatedImage step={step} {...imageProps} />
        {step.caution ? <Caution text={step.caution} /> : null}
        {!isDetailShort && detail}
      </Body>
      {children}
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  card: {borderWidth: 2, borderColor: 'transparent'},
  active: {borderColor: colors.accent},
  body: {gap: 10, padding: SPACING.md},
  header: {flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md},
  number: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.infoContainer,
  },
  texts: {paddingTop: 3},
  image: {width: 88, height: 66},
  narrowImage: {width: 68, height: 56},
}));
