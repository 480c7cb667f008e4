import {useMutationState} from '@tanstack/react-query';
import {View} from 'react-native';
import {useUser} from '../../base/api/useUser';
import {Icon, Row, Screen, Text, TitleBar} from '../../base/components';
import {useLocale} from '../../base/i18n';
import {UpgradePrompt} from '../plan/UpgradePrompt';
import {createStyles, RADIUS, SPACING} from '../../base/theme';
import {useUsedSopCount} from '../uploads/useUploads';
import {PICKING_KEY} from '../recording/PickerCard';
import {VideoSources} from '../sops/VideoSources';

const TARGET = {kind: 'sop'};
const TIPS = [
  {icon: 'microphone-outline', textKey: 'recording.tipNarrate'},
  {icon: 'wrench-outline', textKey: 'recording.tipTools'},
  {icon: 'alert-outline', textKey: 'recording.tipCautions'},
];

export function NewSopScreen() {
  const {getText} = useLocale();
  const styles = useStyles();
  const sopLimit = useUser()?.sopLimit ?? Infinity;
  const freeSopCount = sopLimit - useUsedSopCount();
  // Picked videos count against the limit at once, and their card must stay to show the outcome.
  const isPicking = useMutationState({filters: {mutationKey: PICKING_KEY}}).some(({status}) => status !== 'idle');
  const isLimitReached = freeSopCount <= 0 && !isPicking;

  return (
    <Screen header={<TitleBar isModal title={getText('recording.newSop')} />}>
      {isLimitReached ? (
        <UpgradePrompt reason="sopLimit" />
      ) : (
        <>
          <Text variant="heading">{getText('recording.sourceHeading')}</Text>
          <VideoSources target={TARGET} maxCount={freeSopCount} />
          <View style={styles.tips}>
            <Text role="heading" variant="label" color="info">
              {getText('recording.tipsTitle')}
            </Text>
            {TIPS.map(({icon, textKey}) => (
              <Row key={textKey} gap="md">
                <Icon name={icon} size={20} color="info" />
                <Text variant="small" style={styles.tip}>
                  {getText(textKey)}
                </Text>
              </Row>
            ))}
          </View>
        </>
      )}
    </Screen>
  );
}

const useStyles = createStyles((colors) => ({
  tips: {
    gap: SPACING.sm,
    marginTop: SPACING.sm,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.infoContainer,
  },
  tip: {flex: 1},
}));
