import {useQueryClient} from '@tanstack/react-query';
import {useState} from 'react';
import {ActivityIndicator, FlatList, RefreshControl, StyleSheet} from 'react-native';
import {isNetworkError} from '../api/ApiError';
import {useLocale} from '../i18n';
import {SPACING, useTheme} from '../theme';
import {Banner} from './Banner';
import {ErrorState} from './ErrorState';
import {SkeletonList} from './Skeleton';

/**
 * A FlatList of `data` from the infinite query `result`, with pull to refresh, paging, and the loading and error
 * states. `emptyState` shows when the query has succeeded with no rows; `offlineNote` follows rows shown offline.
 * `isLocal` says that `data` is complete and comes from the phone, whatever the state of `result`.
 */
export function PagedList({result, data, isLocal, emptyState, offlineNote, contentStyle, ...listProps}) {
  const {colors} = useTheme();
  const queryClient = useQueryClient();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshList() {
    setIsRefreshing(true);
    await queryClient.invalidateQueries();
    setIsRefreshing(false);
  }

  function loadNextPage() {
    if (!isLocal && result.hasNextPage && !result.isFetchingNextPage && !result.isFetchNextPageError) {
      result.fetchNextPage();
    }
  }

  function renderEmptyState() {
    if (isLocal || (result.data !== undefined && !result.isPlaceholderData)) {
      return emptyState;
    }
    return result.error ? <ErrorState error={result.error} onRetry={result.refetch} /> : <SkeletonList />;
  }

  return (
    <FlatList
      data={data}
      ListEmptyComponent={renderEmptyState()}
      ListFooterComponent={
        data.length > 0 ? <ListFooter result={result} isLocal={isLocal} offlineNote={offlineNote} /> : null
      }
      onEndReached={loadNextPage}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={refreshList}
          tintColor={colors.primary}
          colors={[colors.accent]}
        />
      }
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      windowSize={9}
      contentContainerStyle={[styles.content, data.length === 0 && styles.emptyContent, contentStyle]}
      {...listProps}
    />
  );
}

function ListFooter({result, isLocal, offlineNote}) {
  const {colors} = useTheme();
  const {getText, getErrorText} = useLocale();
  if (offlineNote && (isLocal || (isNetworkError(result.error) && !result.isFetchNextPageError))) {
    return <Banner tone="neutral" icon="cloud-off-outline" message={offlineNote} />;
  }
  if (result.isFetchingNextPage || result.isPending) {
    return <ActivityIndicator aria-label={getText('common.loading')} color={colors.primary} style={styles.footer} />;
  }
  if (!result.error) {
    return null;
  }
  const retryLoading = () => (result.isFetchNextPageError ? result.fetchNextPage() : result.refetch());
  return (
    <Banner
      tone="error"
      icon="alert-circle-outline"
      message={getErrorText(result.error)}
      action={{label: getText('common.retry'), onPress: retryLoading}}
      style={styles.footer}
    />
  );
}

const styles = StyleSheet.create({
  content: {gap: SPACING.md, padding: SPACING.lg},
  // Not for rows: FlatList checks for its end when the content's height changes, so a tall screen would stay at one page.
  emptyContent: {flexGrow: 1},
  footer: {marginTop: SPACING.sm},
});
