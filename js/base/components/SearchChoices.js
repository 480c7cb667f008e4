import {StyleSheet} from 'react-native';
import {useLocale} from '../i18n';
import {SPACING} from '../theme';
import {Banner} from './Banner';
import {Button} from './Button';
import {SkeletonBlock} from './Skeleton';
import {Column} from './Stack';
import {Text} from './Text';
import {TextField} from './TextField';

/**
 * The content of a picker sheet: a search field, the rows (`children`) of the infinite query `result`, and its states.
 * `emptyText` shows when the query has succeeded and `isEmpty` is true.
 */
export function SearchChoices({searchLabel, searchText, onChangeSearchText, result, isEmpty, emptyText, children}) {
  const {getText, getErrorText} = useLocale();
  return (
    <>
      <TextField
        label={searchLabel}
        value={searchText}
        onChangeText={onChangeSearchText}
        autoCorrect={false}
        maxLength={200}
        style={styles.section}
      />
      {children}
      <Column gap="md" style={styles.section}>
        {result.isPending && (
          <Column accessible role="progressbar" aria-label={getText('common.loading')} gap="md">
            <SkeletonBlock height={44} />
            <SkeletonBlock height={44} />
          </Column>
        )}
        {result.isSuccess && isEmpty && <Text color="secondaryText">{emptyText}</Text>}
        {result.error && (
          <Banner
            isAlert
            tone="error"
            icon="alert-circle-outline"
            message={getErrorText(result.error)}
            action={{label: getText('common.retry'), onPress: () => result.refetch()}}
          />
        )}
        {result.hasNextPage && (
          <Button
            label={getText('common.showMore')}
            variant="text"
            isLoading={result.isFetchingNextPage}
            onPress={() => result.fetchNextPage()}
          />
        )}
      </Column>
    </>
  );
}

const styles = StyleSheet.create({section: {paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs}});
