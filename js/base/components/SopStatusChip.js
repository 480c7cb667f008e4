import {Chip} from './Chip';
import {useLocale} from '../i18n';

const STATUS_CHIPS = {
  uploading: {labelKey: 'library.uploading', icon: 'cloud-upload-outline', tone: 'info'},
  processing: {labelKey: 'library.processing', icon: 'progress-clock', tone: 'info'},
  ready: {labelKey: 'library.ready', icon: 'check', tone: 'neutral'},
  failed: {labelKey: 'library.failed', icon: 'alert-circle', tone: 'error'},
};

export function SopStatusChip({status}) {
  const {getText} = useLocale();
  const {labelKey, icon, tone} = STATUS_CHIPS[status];
  return <Chip label={getText(labelKey)} icon={icon} tone={tone} />;
}
