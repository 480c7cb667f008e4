import {useState} from 'react';
import {ActivityIndicator, FlatList, RefreshControl, StyleSheet} from 'react-native';
import {isNetworkError} from '../api/ApiError';
import {Banner, FLOATING_BUTTON_CLEARANCE} from '../components';
import {GlassesRecordingPrompt} from '../glasses/GlassesRecordingPrompt';
import {useLocale} from '../i18n';
import {useServices} from '../ServicesContext';
import {SPACING, useTheme} from '../theme';
import {UploadCard} from '../uploads/UploadCard';
import {LibraryCard} from './LibraryCard';

const getRowKey = ({upload, sop}) => (upload ?? sop).id;
const renderRow = ({item}) => (item.upload ? <UploadCard upload={item.upload} /> : <LibraryCard sop={item.sop} />);

/** `rows` are `{upload}` or `{sop}`; `result` is the infinite query that loads the SOPs. */
export function LibraryList({rows, result, emptyState, hasFloatingButton}) {
  const {colors} = useTheme();
  const {queryClient} = useServices();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshList() {
    setIsRefreshing(true);
    await queryClient.invalidateQueries();
    setIsRefreshing(false);
  }

  function loadNextPage() {
    if (result.hasNextPage && !result.isFetchingNextPage && !result.isFetchNextPageError) {
      result.fetchNextPage();
    }
  }

  return (
    <FlatList
      data={rows}
      keyExtractor={getRowKey}
      renderItem={renderRow}
      ListHeaderComponent={GlassesRecordingPrompt}
      ListEmptyComponent={emptyState}
      ListFooterComponent={rows.length > 0 ? <ListFooter result={result} /> : null}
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
      contentContainerStyle={[styles.content, hasFloatingButton && styles.contentAboveButton]}
    />
  );
}

function ListFooter({result}) {
  const {colors} = useTheme();
  const {getText, getErrorText} = useLocale();
  if (result.isFetchingNextPage || result.isPending) {
    return <ActivityIndicator aria-label={getText('common.loading')} color={colors.primary} />;
  }
  if (!result.error) {
    return null;
  }
  const retryLoading = () => (result.isFetchNextPageError ? result.fetchNextPage() : result.refetch());
  return isNetworkError(result.error) && !result.isFetchNextPageError ? (
    <Banner tone="neutral" icon="cloud-off-outline" message={getText('library.offlineNote')} />
  ) : (
    <Banner
      tone="error"
      icon="alert-circle-outline"
      message={getErrorText(result.error)}
      action={{label: getText('common.retry'), onPress: retryLoading}}
    />
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.xs},
  contentAboveButton: {paddingBottom: FLOATING_BUTTON_CLEARANCE},
});
