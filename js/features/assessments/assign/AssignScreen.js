import {useState} from 'react';
import {useController, useForm} from 'react-hook-form';
import {View} from 'react-native';
import {createAssignments} from '../../../base/api/assessments';
import {Banner, ChoiceRow, FormScreen, ListSection, PickerField} from '../../../base/components';
import {useLocale} from '../../../base/i18n';
import {useServices} from '../../../base/ServicesContext';
import {ProGate} from '../../trainees/ProGate';
import {METHOD_STYLES} from '../../trainees/statuses';
import {DEFAULT_PASS_MARK, parsePassMark, PassMarkField} from '../create/PassMarkField';
import {DueDateSheet} from './DueDateSheet';
import {AssigneesField, SopsField} from './selectionFields';

const listIds = (items) => items.map(({id}) => id);

/** Assigns SOPs to people and groups. The optional params `sops`, `trainees`, `groups` and `passMark` fill the form. */
export function AssignScreen({navigation, route: {params}}) {
  const {getText} = useLocale();
  return (
    <ProGate title={getText('assessments.assign.title')}>
      <AssignForm {...params} navigation={navigation} />
    </ProGate>
  );
}

function AssignForm({sops = [], trainees = [], groups = [], passMark = String(DEFAULT_PASS_MARK), navigation}) {
  const {getText} = useLocale();
  const {api, queryClient} = useServices();
  const form = useForm({defaultValues: {sops, assignees: {trainees, groups}, method: 'video', dueOn: null, passMark}});
  const {control} = form;
  const [chosenSops, method] = form.watch(['sops', 'method']);

  async function saveAssignments(values) {
    const recipients = {traineeIds: listIds(values.assignees.trainees), groupIds: listIds(values.assignees.groups)};
    const counts = await createAssignments(api, {
      ...recipients,
      sopIds: listIds(values.sops),
      method: values.method,
      dueOn: values.dueOn,
      passMark: values.method === 'read' ? undefined : parsePassMark(values.passMark),
    });
    // The first assignment also sets the workspace's time zone.
    queryClient.invalidateQueries();
    return {counts, recipients};
  }

  return (
    <FormScreen
      isModal
      title={getText('assessments.assign.title')}
      form={form}
      submitLabel={getText('trainees.assign')}
      saveValues={saveAssignments}
      onSaved={(summary) => navigation.replace('Assigned', summary)}
    >
      <SopsField control={control} />
      {chosenSops.some((sop) => sop.reviewedAt === null) && (
        <Banner icon="creation" message={getText('assessments.assign.draftNotice')} />
      )}
      <AssigneesField control={control} />
      <DueDateField control={control} />
      <MethodField control={control} />
      {method !== 'read' && <PassMarkField control={control} />}
    </FormScreen>
  );
}

function DueDateField({control}) {
  const {getText, formatDate} = useLocale();
  const {field} = useController({control, name: 'dueOn'});
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        label={getText('assessments.dueDate.title')}
        value={field.value && formatDate(field.value)}
        placeholder={getText('assessments.dueDate.none')}
        icon="calendar-outline"
        onPress={() => setIsOpen(true)}
      />
      <DueDateSheet isVisible={isOpen} onClose={() => setIsOpen(false)} dueOn={field.value} onChange={field.onChange} />
    </>
  );
}

function MethodField({control}) {
  const {getText} = useLocale();
  const {field} = useController({control, name: 'method'});
  return (
    <ListSection title={getText('assessments.assign.method')}>
      <View role="radiogroup" aria-label={getText('assessments.assign.method')}>
        {Object.entries(METHOD_STYLES).map(([method, {icon, labelKey}]) => (
          <ChoiceRow
            key={method}
            label={getText(labelKey)}
            description={getText(`assessments.assign.methodHint.${method}`)}
            trailingIcon={icon}
            isChecked={method === field.value}
            onPress={() => field.onChange(method)}
          />
        ))}
      </View>
    </ListSection>
  );
}
