import {useState} from 'react';
import {View} from 'react-native';
import {ChoiceSheet, Icon, Text, Touchable} from '../../base/components';
import {useLocale} from '../../base/i18n';
import {createStyles, RADIUS, SPACING, TARGET_SIZE} from '../../base/theme';
import {useGroups} from './queries';

/** A pill that shows the chosen one of `options` (see ChoiceSheet). The first option is "no filter". */
export function FilterButton({title, options, value, onChange}) {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const {label} = options.find((option) => option.value === value) ?? options[0];
  const isFiltering = value !== options[0].value;
  const color = isFiltering ? 'info' : 'text';
  return (
    <>
      <Touchable aria-label={`${title}: ${label}`} onPress={() => setIsOpen(true)} style={styles.button}>
        <View style={[styles.pill, isFiltering && styles.filtering]}>
          <Text variant="label" color={color} numberOfLines={1} maxFontSizeMultiplier={1.5} style={styles.label}>
            {label}
          </Text>
          <Icon name="chevron-down" size={18} color={color} />
        </View>
      </Touchable>
      <ChoiceSheet
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        title={title}
        options={options}
        value={value}
        onChange={onChange}
      />
    </>
  );
}

/** The options of a group filter: everyone, whose value is undefined, and then each group's id. */
export function useGroupOptions() {
  const {getText} = useLocale();
  const {data: groups = []} = useGroups();
  return [
    {value: undefined, label: getText('trainees.everyone')},
    ...groups.map(({id, name, traineeCount}) => ({value: id, label: name, detail: String(traineeCount)})),
  ];
}

const useStyles = createStyles((colors) => ({
  button: {flexShrink: 1, minHeight: TARGET_SIZE.regular, justifyContent: 'center'},
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingLeft: 14,
    paddingRight: SPACING.sm,
    paddingVertical: 7,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
  filtering: {borderColor: colors.info, backgroundColor: colors.infoContainer},
  label: {flexShrink: 1},
}));
