import dayjs from 'dayjs';
import {Chip} from '../../../base/components';
import {useLocale} from '../../../base/i18n';

const CHIPS = {
  draft: {labelKey: 'sops.publishing.draft', icon: 'pencil-outline', tone: 'warning'},
  aiDraft: {labelKey: 'sops.publishing.aiDraft', icon: 'creation', tone: 'warning'},
  waiting: {labelKey: 'sops.publishing.waiting', icon: 'account-clock-outline', tone: 'order'},
  published: {labelKey: 'sops.publishing.published', icon: 'check-decagram', tone: 'success'},
  archived: {labelKey: 'sops.publishing.archived', icon: 'archive-outline', tone: 'neutral'},
  returned: {labelKey: 'sops.publishing.returned', icon: 'undo-variant', tone: 'error'},
  reviewDue: {labelKey: 'sops.publishing.reviewDue', icon: 'calendar-alert', tone: 'error'},
};

/** `name` is a key of CHIPS. */
export function PublishingChip({name}) {
  const {getText} = useLocale();
  const {labelKey, icon, tone} = CHIPS[name];
  return <Chip label={getText(labelKey)} icon={icon} tone={tone} />;
}

/** The state of an SOP's latest revision, and whether its next review is due. */
export function PublishingChips({sop: {publishingState, isAiDraft, nextReviewOn}}) {
  const isReviewDue = Boolean(nextReviewOn) && publishingState !== 'archived' && !dayjs().isBefore(nextReviewOn, 'day');
  return (
    <>
      <PublishingChip name={publishingState === 'draft' && isAiDraft ? 'aiDraft' : publishingState} />
      {isReviewDue && <PublishingChip name="reviewDue" />}
    </>
  );
}
