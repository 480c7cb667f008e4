import dayjs from 'dayjs';
import {useController, useForm} from 'react-hook-form';
import {View} from 'react-native';
import {updateDocumentFields} from '../../../base/api/sops';
import {ChoiceRow, FormField, FormScreen, ListSection} from '../../../base/components';
import {useLocale} from '../../../base/i18n';
import {useServices} from '../../../base/ServicesContext';
import {SopLoader} from '../SopLoader';
import {useSopCacheUpdate} from '../useSop';

const MAX_DOCUMENT_NUMBER_LENGTH = 40;
const REVIEW_INTERVALS_MONTHS = [1, 3, 6, 12, 24];

/** Edits the document number and the next-review date, which belong to no revision. */
export function SopDocumentScreen({route}) {
  return <SopLoader sopId={route.params.sopId}>{(sop) => <DocumentForm sop={sop} />}</SopLoader>;
}

function listReviewChoices(plannedDate, getText) {
  const choices = REVIEW_INTERVALS_MONTHS.map((count) => ({
    label: getText('sops.publishing.inMonths', {count}),
    date: dayjs().add(count, 'month').format('YYYY-MM-DD'),
  }));
  const isPlannedDateMissing = plannedDate && !choices.some(({date}) => date === plannedDate);
  return [
    {label: getText('sops.publishing.noReviewDate'), date: null},
    ...(isPlannedDateMissing ? [{label: getText('sops.publishing.currentReviewDate'), date: plannedDate}] : []),
    ...choices,
  ];
}

function DocumentForm({sop}) {
  const {getText, getErrorText, formatDate} = useLocale();
  const {api} = useServices();
  const updateCachedSop = useSopCacheUpdate(sop.id);
  const form = useForm({
    defaultValues: {documentNumber: sop.documentNumber ?? '', nextReviewOn: sop.nextReviewOn ?? null},
  });
  const {field: reviewField} = useController({control: form.control, name: 'nextReviewOn'});

  async function saveFields({documentNumber, nextReviewOn}) {
    try {
      const updatedSop = await updateDocumentFields(api, sop.id, {documentNumber: documentNumber.trim(), nextReviewOn});
      await updateCachedSop(updatedSop);
      return updatedSop;
    } catch (error) {
      if (error.code !== 'document_number_in_use') {
        throw error;
      }
      form.setError('documentNumber', {message: getErrorText(error)});
      return null;
    }
  }

  return (
    <FormScreen title={getText('sops.publishing.documentTitle')} form={form} saveValues={saveFields}>
      <FormField
        control={form.control}
        name="documentNumber"
        label={getText('sops.publishing.documentNumber')}
        rules={{validate: (value) => value.trim() !== '' || getText('sops.publishing.documentNumberRequired')}}
        maxLength={MAX_DOCUMENT_NUMBER_LENGTH}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <ListSection title={getText('sops.publishing.nextReview')}>
        <View role="radiogroup" aria-label={getText('sops.publishing.nextReview')}>
          {listReviewChoices(sop.nextReviewOn, getText).map(({label, date}) => (
            <ChoiceRow
              key={label}
              label={label}
              value={date && formatDate(date)}
              isChecked={date === reviewField.value}
              onPress={() => reviewField.onChange(date)}
            />
          ))}
        </View>
      </ListSection>
    </FormScreen>
  );
}
