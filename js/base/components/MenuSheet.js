import {ListRow} from './ListRow';
import {Sheet} from './Sheet';

/**
 * A sheet of actions that closes when one is chosen. Falsy items are skipped.
 * @param {{items: Array<false | {label: string, icon: string, onPress: Function, isDestructive?: boolean}>}} props
 */
export function MenuSheet({isVisible, onClose, title, items}) {
  return (
    <Sheet isVisible={isVisible} onClose={onClose} title={title} hasPadding={false}>
      {items.filter(Boolean).map(({onPress, ...rowProps}) => (
        <ListRow
          key={rowProps.label}
          trailingIcon={null}
          onPress={() => {
            onClose();
            onPress();
          }}
          {...rowProps}
        />
      ))}
    </Sheet>
  );
}
