import {View} from 'react-native';
import {ChoiceRow} from '../../base/components';
import {useLocale} from '../../base/i18n';

const ROLE_HINT_KEYS = {
  author: 'workspaces.authorHint',
  manager: 'workspaces.managerHint',
  admin: 'workspaces.adminHint',
};

export function RolePicker({selectedRole, onSelect}) {
  const {getText} = useLocale();
  return (
    <View role="radiogroup" aria-label={getText('workspaces.memberRole')}>
      {Object.entries(ROLE_HINT_KEYS).map(([role, hintKey]) => (
        <ChoiceRow
          key={role}
          label={getText(`workspaces.role.${role}`)}
          description={getText(hintKey)}
          isChecked={role === selectedRole}
          onPress={() => onSelect(role)}
        />
      ))}
    </View>
  );
}
