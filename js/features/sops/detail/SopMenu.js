import {useNavigation} from '@react-navigation/native';
import {MenuSheet} from '../../../base/components';
import {useLocale} from '../../../base/i18n';
import {useReplacementUpload} from '../../uploads/useUploads';
import {useHasPermission} from '../../workspaces/useWorkspace';
import {getPublicationMethod, hasUnwrittenSteps} from '../publishing/publication';

/** `checkAction` and `assessmentAction` are each a `{label, icon, onPress}`, or false. */
export function SopMenu({isVisible, onClose, sop, actions, checkAction, assessmentAction, onPublish}) {
  const navigation = useNavigation();
  const {getText} = useLocale();
  const hasSteps = sop.steps.length > 0;
  const canArchive = useHasPermission('archiveSops') && hasSteps;
  const canChange = hasSteps && sop.status !== 'processing' && !sop.archivedAt;
  const canReplace = !useReplacementUpload(sop.id) && canChange;
  const isPublishable = canChange && sop.publishingState === 'draft' && !hasUnwrittenSteps(sop);
  const publication = getPublicationMethod(sop.canPublish);
  const items = [
    checkAction,
    isPublishable && {label: getText(publication.labelKey), icon: publication.icon, onPress: onPublish},
    assessmentAction,
    !sop.archivedAt && {
      label: getText('tags.title'),
      icon: 'tag-outline',
      onPress: () => navigation.navigate('SopTags', {sopId: sop.id}),
    },
    hasSteps && {label: getText('sops.detail.exportPdf'), icon: 'file-pdf-box', onPress: actions.exportPdf},
    hasSteps && {
      label: getText('sops.history.title'),
      icon: 'history',
      onPress: () => navigation.navigate('SopHistory', {sopId: sop.id}),
    },
    canReplace && {
      label: getText('imports.replaceVideo'),
      icon: 'video-switch-outline',
      onPress: () => navigation.navigate('ReplaceVideo', {sopId: sop.id, title: sop.title}),
    },
    canChange && {label: getText('sops.detail.regenerate'), icon: 'creation', onPress: actions.confirmRegeneration},
    canArchive &&
      (sop.archivedAt
        ? {label: getText('sops.publishing.unarchive'), icon: 'archive-arrow-up-outline', onPress: actions.unarchive}
        : {label: getText('sops.publishing.archive'), icon: 'archive-outline', onPress: actions.confirmArchiving}),
    sop.canDelete && {
      label: getText('sops.detail.delete'),
      icon: 'delete-outline',
      isDestructive: true,
      onPress: actions.confirmDeletion,
    },
  ];
  return <MenuSheet isVisible={isVisible} onClose={onClose} title={sop.title} items={items} />;
}
