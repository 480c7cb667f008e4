import {useNavigation} from '@react-navigation/native';
import {MenuSheet} from '../../../base/components';
import {useLocale} from '../../../base/i18n';

export function SopMenu({isVisible, onClose, sop, actions}) {
  const navigation = useNavigation();
  const {getText} = useLocale();
  const hasSteps = sop.steps.length > 0;
  const canChange = hasSteps && sop.status !== 'processing';
  const items = [
    hasSteps && {label: getText('sops.detail.exportPdf'), icon: 'file-pdf-box', onPress: actions.exportPdf},
    canChange &&
      !sop.reviewedAt && {
        label: getText('sops.detail.markReviewed'),
        icon: 'check-decagram-outline',
        onPress: actions.confirmReview,
      },
    hasSteps && {
      label: getText('sops.history.title'),
      icon: 'history',
      onPress: () => navigation.navigate('SopHistory', {sopId: sop.id}),
    },
    canChange && {label: getText('sops.detail.regenerate'), icon: 'creation', onPress: actions.confirmRegeneration},
    {
      label: getText('sops.detail.delete'),
      icon: 'delete-outline',
      isDestructive: true,
      onPress: actions.confirmDeletion,
    },
  ];
  return <MenuSheet isVisible={isVisible} onClose={onClose} title={sop.title} items={items} />;
}
