import {useNavigation} from '@react-navigation/native';
import {Button, Chip, SectionTitle, Text} from '../../../base/components';
import {useLocale} from '../../../base/i18n';
import {StepCard} from '../../sops/StepCard';
import {ToolChips} from '../../sops/ToolChips';

/** The SOP of an invite, under the button that opens the step player. */
export function InviteSteps({token, invite: {steps, reviewedAt, purpose, tools}}) {
  const navigation = useNavigation();
  const {getText} = useLocale();
  return (
    <>
      <Button
        label={getText('assessments.invite.watch')}
        icon="play"
        variant="tonal"
        onPress={() => navigation.navigate('InvitePlayer', {token})}
      />
      <SectionTitle>{getText('common.stepCount', {count: steps.length})}</SectionTitle>
      {reviewedAt === null && <Chip tone="warning" icon="creation" label={getText('assessments.invite.draft')} />}
      {purpose ? <Text variant="small">{purpose}</Text> : null}
      <ToolChips tools={tools} />
      {steps.map((step, index) => (
        <StepCard key={step.id} step={step} index={index} isCached />
      ))}
    </>
  );
}
