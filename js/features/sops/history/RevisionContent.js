import {Banner, Column, SectionTitle, Text} from '../../../base/components';
import {useLocale} from '../../../base/i18n';
import {describeReview} from '../describeReview';
import {StepCard} from '../StepCard';
import {ToolChips} from '../ToolChips';
import {ChangeCard} from './ChangeCard';
import {compareRevisions} from './compareRevisions';
import {describeSource} from './describeSource';

/** The revision `current`: who wrote and approved it, what changed since `previous` (or null), and its steps. */
export function RevisionContent({current, previous}) {
  const locale = useLocale();
  const {getText, formatDateTime} = locale;
  const changes = previous ? compareRevisions(previous, current) : [];
  return (
    <>
      <Column gap="xs">
        <Text variant="heading">{current.title}</Text>
        <Text variant="small" color="secondaryText">
          {`${describeSource(current, getText).label} · ${formatDateTime(current.createdAt)}\n${describeReview(current, locale)}`}
        </Text>
      </Column>
      {current.changeNote ? <Banner tone="info" icon="comment-text-outline" message={current.changeNote} /> : null}
      {current.requiresRetraining && <Banner icon="school-outline" message={getText('sops.publishing.retraining')} />}
      <ReturnNotice revision={current} />
      {previous && (
        <SectionTitle>
          {getText(changes.length > 0 ? 'sops.history.changes' : 'sops.history.noChanges', {number: previous.revision})}
        </SectionTitle>
      )}
      {changes.map((change, index) => (
        <ChangeCard key={index} change={change} />
      ))}
      <SectionTitle>{getText('sops.history.steps')}</SectionTitle>
      {current.purpose ? <Text>{current.purpose}</Text> : null}
      <ToolChips tools={current.tools} />
      {current.steps.map((step, index) => (
        <StepCard key={step.id} step={step} index={index} isAuthor isAiDraft={current.isAiDraft} />
      ))}
    </>
  );
}

/** The comment with which an approver returned `revision`, if one did. */
export function ReturnNotice({revision: {returnedAt, returnedBy, returnComment}}) {
  const {getText} = useLocale();
  const message = getText(returnedBy ? 'sops.publishing.returnedBy' : 'sops.publishing.returned', {name: returnedBy});
  return returnedAt ? <Banner tone="error" icon="undo-variant" message={message} detail={returnComment} /> : null;
}
