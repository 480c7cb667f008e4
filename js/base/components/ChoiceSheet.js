import {View} from 'react-native';
import {ChoiceRow} from './ChoiceRow';
import {Sheet} from './Sheet';

/**
 * A sheet of radio buttons that closes when one is chosen. `children` follow them.
 * @param {{options: Array<{value: any, label: string, detail?: string}>}} props
 */
export function ChoiceSheet({isVisible, onClose, title, options, value, onChange, children}) {
  function chooseOption(option) {
    onClose();
    onChange(option.value);
  }

  return (
    <Sheet isVisible={isVisible} onClose={onClose} title={title} hasPadding={false}>
      <View role="radiogroup" aria-label={title}>
        {options.map((option) => (
          <ChoiceRow
            key={String(option.value)}
            label={option.label}
            value={option.detail}
            isChecked={option.value === value}
            onPress={() => chooseOption(option)}
          />
        ))}
      </View>
      {children}
    </Sheet>
  );
}
