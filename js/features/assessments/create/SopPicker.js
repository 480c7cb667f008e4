import {useState} from 'react';
import {useController} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import {
  Card,
  Column,
  Icon,
  SearchChoices,
  Sheet,
  Text,
  Thumbnail,
  Touchable,
  useAnnouncement,
  useIsNarrow,
  useSearch,
} from '../../../base/components';
import {useLocale} from '../../../base/i18n';
import {useSopList} from '../../library/useSopList';
import {SPACING} from '../../../base/theme';

/** The form's `sop` field: a card that opens a searchable list of the SOPs that have steps. */
export function SopPicker({control}) {
  const {getText} = useLocale();
  const [isOpen, setIsOpen] = useState(false);
  const {field, fieldState} = useController({
    control,
    name: 'sop',
    rules: {required: getText('assessments.create.sopRequired')},
  });
  useAnnouncement(fieldState.error?.message);

  function chooseSop(sop) {
    field.onChange(sop);
    setIsOpen(false);
  }

  return (
    <Column gap="xs">
      <Card onPress={() => setIsOpen(true)} style={styles.card}>
        <SopSummary sop={field.value} />
        <Icon name="chevron-down" color="secondaryText" />
      </Card>
      {fieldState.error && (
        <Text variant="small" color="error" style={styles.error}>
          {fieldState.error.message}
        </Text>
      )}
      <Sheet
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        title={getText('assessments.create.chooseSop')}
        hasPadding={false}
      >
        <SopChoices onChoose={chooseSop} />
      </Sheet>
    </Column>
  );
}

function SopSummary({sop}) {
  const {getText} = useLocale();
  const isNarrow = useIsNarrow();
  return (
    <>
      {!isNarrow && (
        <Thumbnail
          uri={sop?.thumbnailUrl}
          isCached
          placeholderIcon="book-open-variant-outline"
          style={styles.thumbnail}
        />
      )}
      <Column isFlexible>
        <Text variant="title" numberOfLines={2}>
          {sop?.title ?? getText('assessments.create.chooseSop')}
        </Text>
        {sop && (
          <Text variant="small" color="secondaryText">
            {getText('common.stepCount', {count: sop.stepCount})}
          </Text>
        )}
      </Column>
    </>
  );
}

function SopChoices({onChoose}) {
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
        <Touchable key={sop.id} onPress={() => onChoose(sop)} style={styles.choice}>
          <SopSummary sop={sop} />
        </Touchable>
      ))}
    </SearchChoices>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md},
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 56,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 6,
  },
  thumbnail: {width: 68, height: 52},
  error: {paddingHorizontal: 14},
});
