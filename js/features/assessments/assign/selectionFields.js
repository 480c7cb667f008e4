import {useState} from 'react';
import {useController} from 'react-hook-form';
import {Button, ChoiceRow, PickerField, SearchChoices, Sheet, useSearch} from '../../../base/components';
import {useLocale} from '../../../base/i18n';
import {useSopList} from '../../library/useSopList';
import {useGroups} from '../../trainees/queries';
import {toggleItem, TraineeChoices} from '../../trainees/TraineeChoices';

const MAX_SOP_COUNT = 50;
const MAX_TRAINEE_COUNT = 1000;
const MAX_GROUP_COUNT = 20;
const SHOWN_NAME_COUNT = 3;

/** Returns the first few of `names`, and the number of the others. */
export function summarizeNames(names, getText) {
  const shownNames = names.slice(0, SHOWN_NAME_COUNT).join(', ');
  const count = names.length - SHOWN_NAME_COUNT;
  return count > 0 ? getText('assessments.assign.andMore', {names: shownNames, count}) : shownNames;
}

/** A PickerField that lists `names`, and its sheet of checkboxes (`children`). */
function SelectionField({label, placeholder, names, error, children}) {
  const {getText} = useLocale();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  const doneLabel = [getText('common.done'), names.length].filter(Boolean).join(' · ');
  return (
    <>
      <PickerField
        label={label}
        value={summarizeNames(names, getText)}
        placeholder={placeholder}
        error={error?.message}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isVisible={isOpen}
        onClose={closeSheet}
        title={placeholder}
        hasPadding={false}
        footer={<Button label={doneLabel} onPress={closeSheet} />}
      >
        {children}
      </Sheet>
    </>
  );
}

/** The form's `sops` field. */
export function SopsField({control}) {
  const {getText} = useLocale();
  const {field, fieldState} = useController({
    control,
    name: 'sops',
    rules: {
      required: getText('assessments.assign.sopsRequired'),
      validate: (sops) =>
        sops.length <= MAX_SOP_COUNT || getText('assessments.assign.tooManySops', {limit: MAX_SOP_COUNT}),
    },
  });
  return (
    <SelectionField
      label={getText('assessments.assign.sops')}
      placeholder={getText('assessments.assign.chooseSops')}
      names={field.value.map(({title}) => title)}
      error={fieldState.error}
    >
      <SopChoices chosenSops={field.value} onToggle={(sop) => field.onChange(toggleItem(field.value, sop))} />
    </SelectionField>
  );
}

function SopChoices({chosenSops, onToggle}) {
  const {getText} = useLocale();
  const {query, ...searchProps} = useSearch();
  const {sops, result} = useSopList(query);
  const choices = sops.filter((sop) => sop.stepCount > 0);
  return (
    <SearchChoices
      searchLabel={getText('library.search')}
      result={result}
      isEmpty={choices.length === 0}
      emptyText={getText(query ? 'library.noMatchesTitle' : 'assessments.create.noSops')}
      {...searchProps}
    >
      {choices.map((sop) => (
        <ChoiceRow
          key={sop.id}
          role="checkbox"
          label={sop.title}
          description={[sop.documentNumber, getText('common.stepCount', {count: sop.stepCount})]
            .filter(Boolean)
            .join(' · ')}
          isChecked={chosenSops.some(({id}) => id === sop.id)}
          onPress={() => onToggle(sop)}
        />
      ))}
    </SearchChoices>
  );
}

function validateAssignees({trainees, groups}, getText) {
  if (trainees.length + groups.length === 0) {
    return getText('assessments.assign.assigneesRequired');
  }
  return (
    (trainees.length <= MAX_TRAINEE_COUNT && groups.length <= MAX_GROUP_COUNT) ||
    getText('assessments.assign.tooManyAssignees', {traineeLimit: MAX_TRAINEE_COUNT, groupLimit: MAX_GROUP_COUNT})
  );
}

/** The form's `assignees` field: `{trainees, groups}`. */
export function AssigneesField({control}) {
  const {getText} = useLocale();
  const {data: allGroups = []} = useGroups();
  const {field, fieldState} = useController({
    control,
    name: 'assignees',
    rules: {validate: (assignees) => validateAssignees(assignees, getText)},
  });
  const {trainees, groups} = field.value;

  function renderGroupRows(query) {
    return allGroups
      .filter(({name}) => name.toLowerCase().includes(query.toLowerCase()))
      .map((group) => (
        <ChoiceRow
          key={group.id}
          role="checkbox"
          label={group.name}
          description={getText('assessments.assign.groupDetail', {count: group.traineeCount})}
          trailingIcon="account-group-outline"
          isChecked={groups.some(({id}) => id === group.id)}
          onPress={() => field.onChange({trainees, groups: toggleItem(groups, group)})}
        />
      ));
  }

  return (
    <SelectionField
      label={getText('trainees.title')}
      placeholder={getText('assessments.assign.chooseAssignees')}
      names={[...groups, ...trainees].map(({name}) => name)}
      error={fieldState.error}
    >
      <TraineeChoices
        chosenTrainees={trainees}
        onChoose={(trainee) => field.onChange({trainees: toggleItem(trainees, trainee), groups})}
        renderLeadingRows={renderGroupRows}
      />
    </SelectionField>
  );
}
