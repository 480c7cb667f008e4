import {useNavigation} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {setSopValidity} from '../../../base/api/sops';
import {useUser} from '../../../base/api/useUser';
import {ChoiceSheet, ListRow, ListSection, showToast, useConfirm} from '../../../base/components';
import {useLocale} from '../../../base/i18n';
import {useServices} from '../../../base/ServicesContext';
import {useHasPermission} from '../../workspaces/useWorkspace';
import {useSopCacheUpdate} from '../useSop';

const VALIDITY_PERIODS_MONTHS = [null, 3, 6, 12, 24, 36, 60];

/** Assigning the SOP, its most missed steps, and how long a qualification on it lasts. It shows to Pro managers only. */
export function TrainingSection({sop}) {
  const navigation = useNavigation();
  const {getText} = useLocale();
  const isPro = useUser()?.plan === 'pro';
  if (!useHasPermission('manageTraining') || !isPro || sop.archivedAt) {
    return null;
  }
  return (
    <ListSection title={getText('sops.training.title')}>
      <ListRow
        icon="account-multiple-outline"
        label={getText('sops.training.assign')}
        onPress={() => navigation.navigate('Assign', {sops: [sop]})}
      />
      <ListRow
        icon="chart-bar"
        label={getText('assessments.missedSteps.title')}
        onPress={() => navigation.navigate('MissedSteps', {sopId: sop.id, sopTitle: sop.title})}
      />
      <ValidityRow sop={sop} />
    </ListSection>
  );
}

function ValidityRow({sop: {id, validityMonths = null, hasConfirmedResults}}) {
  const {getText, getErrorText} = useLocale();
  const {api} = useServices();
  const confirmAction = useConfirm();
  const [isOpen, setIsOpen] = useState(false);
  const update = useMutation({
    mutationFn: (months) => setSopValidity(api, id, months),
    onSuccess: useSopCacheUpdate(id),
    onError: (error) => showToast(getErrorText(error), 'error'),
  });
  const describePeriod = (count) =>
    count === null ? getText('sops.training.noExpiry') : getText('sops.training.months', {count});

  async function changeValidity(months) {
    const isShorter = (months ?? Infinity) < (validityMonths ?? Infinity);
    const question = {
      title: getText('sops.training.shortenTitle', {period: describePeriod(months)}),
      message: getText('sops.training.shortenMessage'),
      confirmLabel: getText('common.save'),
    };
    if (!isShorter || !hasConfirmedResults || (await confirmAction(question))) {
      update.mutate(months);
    }
  }

  return (
    <>
      <ListRow
        icon="timer-sand"
        label={getText('sops.training.validity')}
        description={describePeriod(validityMonths)}
        isDisabled={update.isPending}
        onPress={() => setIsOpen(true)}
      />
      <ChoiceSheet
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        title={getText('sops.training.validity')}
        options={VALIDITY_PERIODS_MONTHS.map((value) => ({value, label: describePeriod(value)}))}
        value={validityMonths}
        onChange={changeValidity}
      />
    </>
  );
}
