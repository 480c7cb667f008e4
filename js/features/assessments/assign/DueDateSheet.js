import dayjs from 'dayjs';
import {useState} from 'react';
import {ChoiceSheet, ListRow} from '../../../base/components';
import {getCurrentDate, useLocale} from '../../../base/i18n';
import {usePlatform} from '../../../base/platform/PlatformContext';
import {useWorkspace} from '../../workspaces/useWorkspace';

const WEEK_COUNTS = [1, 2, 4];

/** Offers no date, a few common ones and the system calendar. Dates are in the workspace's time zone. */
export function DueDateSheet({isVisible, onClose, dueOn, onChange}) {
  const {getText, formatDate} = useLocale();
  const {Dialog} = usePlatform().datePicker;
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const today = getCurrentDate(useWorkspace()?.timeZone ?? undefined);
  const options = [
    {value: null, label: getText('assessments.dueDate.none')},
    ...WEEK_COUNTS.map((count) => {
      const value = dayjs(today).add(count, 'week').format('YYYY-MM-DD');
      return {value, label: getText('assessments.dueDate.inWeeks', {count}), detail: formatDate(value)};
    }),
  ];
  const isCustom = !options.some(({value}) => value === dueOn);

  function openCalendar() {
    onClose();
    setIsCalendarOpen(true);
  }

  function chooseDate(date) {
    setIsCalendarOpen(false);
    onChange(date);
  }

  return (
    <>
      <ChoiceSheet
        isVisible={isVisible}
        onClose={onClose}
        title={getText('assessments.dueDate.title')}
        options={options}
        value={dueOn}
        onChange={onChange}
      >
        <ListRow
          icon="calendar-month-outline"
          iconColor="primary"
          label={getText('assessments.dueDate.choose')}
          value={isCustom && formatDate(dueOn)}
          trailingIcon={null}
          onPress={openCalendar}
        />
      </ChoiceSheet>
      <Dialog
        isVisible={isCalendarOpen}
        date={dueOn && dueOn > today ? dueOn : today}
        minimumDate={today}
        onConfirm={chooseDate}
        onCancel={() => setIsCalendarOpen(false)}
      />
    </>
  );
}
