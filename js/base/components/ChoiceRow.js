import {ListRow} from './ListRow';

const ICONS = {
  radio: {checked: 'radiobox-marked', unchecked: 'radiobox-blank'},
  checkbox: {checked: 'checkbox-marked', unchecked: 'checkbox-blank-outline'},
};

/** A ListRow with a radio button or a checkbox, as `role` says. */
export function ChoiceRow({role = 'radio', isChecked, ...rowProps}) {
  const icon = ICONS[role][isChecked ? 'checked' : 'unchecked'];
  return (
    <ListRow
      role={role}
      aria-checked={isChecked}
      icon={icon}
      iconColor={isChecked ? 'primary' : 'secondaryText'}
      trailingIcon={null}
      {...rowProps}
    />
  );
}
