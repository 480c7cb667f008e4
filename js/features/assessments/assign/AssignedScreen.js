import {Button, EmptyState, Screen, TitleBar} from '../../../base/components';
import {useLocale} from '../../../base/i18n';
import {useLinkMailing, usePrinting} from '../../trainees/linkDelivery';

/** What an assignment did, and the ways to tell its people. Assigning itself sends no mail. */
export function AssignedScreen({
  navigation,
  route: {
    params: {counts, recipients},
  },
}) {
  const {createdCount, updatedCount, skippedCount, traineeCount} = counts;
  const {traineeIds, groupIds} = recipients;
  const {getText} = useLocale();
  const mailing = useLinkMailing();
  const printing = usePrinting();
  const hasOpenWork = createdCount + updatedCount > 0;
  const lines = [
    updatedCount > 0 && getText('assessments.assign.updated', {count: updatedCount}),
    skippedCount > 0 && getText('assessments.assign.skipped', {count: skippedCount}),
    traineeCount === 0 && getText('assessments.assign.emptyGroup'),
    hasOpenWork && getText('assessments.assign.nextStep'),
  ];
  return (
    <Screen
      header={<TitleBar isModal title={getText('assessments.assign.title')} />}
      footer={<Button label={getText('common.done')} onPress={() => navigation.goBack()} />}
    >
      <EmptyState
        icon="clipboard-check-outline"
        tone="success"
        title={getText(createdCount > 0 ? 'assessments.assign.created' : 'assessments.assign.nothingNew', {
          count: createdCount,
        })}
        message={lines.filter(Boolean).join(' ')}
      >
        {hasOpenWork && (
          <Button
            label={getText('trainees.link.mailAll')}
            icon="email-outline"
            variant="tonal"
            isLoading={mailing.isPending}
            onPress={() => mailing.mutate(recipients)}
          />
        )}
        {hasOpenWork && traineeIds.length + groupIds.length === 1 && (
          <Button
            label={getText('trainees.link.printCards')}
            icon="printer-outline"
            variant="tonal"
            isLoading={printing.isPending}
            onPress={() => printing.mutate({type: 'cards', traineeId: traineeIds[0], groupId: groupIds[0]})}
          />
        )}
      </EmptyState>
    </Screen>
  );
}
