import {useState} from 'react';
import {useController} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import {useDebounce} from 'use-debounce';
import {
  Button,
  Card,
  Column,
  ErrorBanner,
  Icon,
  Sheet,
  SkeletonList,
  Text,
  TextField,
  Thumbnail,
  Touchable,
  useAnnouncement,
  useIsNarrow,
} from '../../../base/components';
import {useLocale} from '../../../base/i18n';
import {SEARCH_DELAY_MS, useSopList} from '../../library/useSopList';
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
      <Sheet isVisible={isOpen} onClose={() => setIsOpen(false)} title={getText('assessments.create.chooseSop')}>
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
  const [searchText, setSearchText] = useState('');
  const [query] = useDebounce(searchText.trim(), SEARCH_DELAY_MS);
  const {sops, result} = useSopList(query);
  const choices = sops.filter((sop) => sop.stepCount > 0);
  return (
    <>
      <TextField label={getText('library.search')} value={searchText} onChangeText={setSearchText} maxLength={200} />
      {result.isPending && <SkeletonList rowCount={2} />}
      {choices.map((sop) => (
        <Touchable key={sop.id} onPress={() => onChoose(sop)} style={styles.choice}>
          <SopSummary sop={sop} />
        </Touchable>
      ))}
      {result.isSuccess && choices.length === 0 && (
        <Text color="secondaryText">{getText(query ? 'library.noMatchesTitle' : 'assessments.create.noSops')}</Text>
      )}
      <ErrorBanner error={result.error} />
      {result.hasNextPage && (
        <Button
          label={getText('assessments.create.showMore')}
          variant="text"
          isLoading={result.isFetchingNextPage}
          onPress={() => result.fetchNextPage()}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md},
  choice: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  thumbnail: {width: 68, height: 52},
  error: {paddingHorizontal: 14},
});
