import {listPageItems} from '../../base/api/pagedQuery';
import {ChoiceRow, ListRow, SearchChoices, useSearch} from '../../base/components';
import {useLocale} from '../../base/i18n';
import {useTraineePages} from './queries';
import {describeTrainee} from './TraineeRow';

/** Returns `items` without the one that has the id of `item`, or with `item` when none has. */
export function toggleItem(items, item) {
  return items.some(({id}) => id === item.id) ? items.filter(({id}) => id !== item.id) : [...items, item];
}

/**
 * A searchable list of the active people for a Sheet without padding. With `chosenTrainees` the rows are checkboxes.
 * `renderLeadingRows(query)` returns rows to show above the people.
 */
export function TraineeChoices({chosenTrainees, isExcluded, onChoose, renderLeadingRows}) {
  const {getText} = useLocale();
  const {query, ...searchProps} = useSearch();
  const result = useTraineePages({query});
  const trainees = listPageItems(result.data).filter((trainee) => !isExcluded?.(trainee));

  function renderRow(trainee) {
    const rowProps = {label: trainee.name, description: describeTrainee(trainee), onPress: () => onChoose(trainee)};
    if (!chosenTrainees) {
      return <ListRow key={trainee.id} icon="account-outline" iconColor="secondaryText" {...rowProps} />;
    }
    const isChecked = chosenTrainees.some(({id}) => id === trainee.id);
    return <ChoiceRow key={trainee.id} role="checkbox" isChecked={isChecked} {...rowProps} />;
  }

  return (
    <SearchChoices
      searchLabel={getText('trainees.search')}
      result={result}
      isEmpty={trainees.length === 0 && !result.hasNextPage}
      emptyText={getText(query ? 'trainees.noMatches' : 'trainees.noChoices')}
      {...searchProps}
    >
      {renderLeadingRows?.(query)}
      {trainees.map(renderRow)}
    </SearchChoices>
  );
}
