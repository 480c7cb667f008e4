import {View} from 'react-native';
import {useUser} from '../../base/api/useUser';
import {Icon, Row, Screen, Text, TitleBar} from '../../base/components';
import {GlassesChoices} from '../glasses/GlassesChoices';
import {useLocale} from '../../base/i18n';
import {UpgradePrompt} from '../plan/UpgradePrompt';
import {createStyles, RADIUS, SPACING} from '../../base/theme';
import {useUsedSopCount} from '../uploads/useUploads';
import {SourceCard} from '../recording/SourceCard';

const TARGET = {kind: 'sop'};
const TIPS = [
  {icon: 'microphone-outline', textKey: 'recording.tipNarrate'},
  {icon: 'wrench-outline', textKey: 'recording.tipTools'},
  {icon: 'alert-outline', textKey: 'recording.tipCautions'},
];

export function NewSopScreen({navigation}) {
  const {getText} = useLocale();
  const styles = useStyles();
  const sopLimit = useUser()?.sopLimit ?? Infinity;
  const isLimitReached = useUsedSopCount() >= sopLimit;

  return (
    <Screen header={<TitleBar isModal title={getText('recording.newSop')} />}>
      {isLimitReached ? (
        <UpgradePrompt reason="sopLimit" />
      ) : (
        <>
          <Text variant="heading">{getText('recording.sourceHeading')}</Text>
          <SourceCard
            icon="cellphone"
            title={getText('recording.phoneTitle')}
            description={getText('recording.phoneDescription')}
            onPress={() => navigation.navigate('Recorder', {target: TARGET})}
          />
          <GlassesChoices target={TARGET} />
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
