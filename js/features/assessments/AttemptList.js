import {ListSection} from '../../base/components';
import {useLocale} from '../../base/i18n';
import {AttemptRow} from './AttemptRow';

/** The attempts of one assessment, by number and date. `onSelect` takes an attempt's id. */
export function AttemptList({title, attempts, onSelect}) {
  const {formatDate} = useLocale();
  return (
    <ListSection title={title}>
      {attempts.map((attempt) => (
        <AttemptRow
          key={attempt.id}
          avatarText={attempt.number}
          title={formatDate(attempt.createdAt)}
          attempt={attempt}
          onPress={() => onSelect(attempt.id)}
        />
      ))}
    </ListSection>
  );
}
