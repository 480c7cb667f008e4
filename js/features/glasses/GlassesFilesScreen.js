import {FlatList, ScrollView, StyleSheet} from 'react-native';
import {
  Banner,
  Button,
  Card,
  Column,
  EmptyState,
  ProgressBar,
  Row,
  Screen,
  SectionTitle,
  SkeletonList,
  Text,
  TitleBar,
} from '../../base/components';
import {useLocale} from '../../base/i18n';
import {SPACING} from '../../base/theme';
import {FileRow} from './FileRow';
import {GlassesIllustration} from './GlassesIllustration';
import {ProblemState} from './ProblemState';
import {useFileDeletion} from './useFileDeletion';
import {useGlassesFiles} from './useGlassesFiles';

export function GlassesFilesScreen() {
  const {getText} = useLocale();
  const {listing, errorCode, refetch, updateFiles, handleViewableItems} = useGlassesFiles();
  const deletion = useFileDeletion({files: listing?.files ?? [], updateFiles});
  const header = <TitleBar title={getText('glasses.files')} />;

  if (errorCode) {
    return (
      <Screen header={header}>
        <ProblemState code={errorCode} onRetry={refetch} />
      </Screen>
    );
  }
  if (!listing) {
    return (
      <Screen header={header}>
        <Banner icon="wifi" tone="info" message={getText('glasses.joining')} />
        <SkeletonList />
      </Screen>
    );
  }
  if (listing.files.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          illustration={<GlassesIllustration />}
          title={getText('glasses.filesEmptyTitle')}
          message={getText('glasses.filesEmptyMessage')}
        />
      </Screen>
    );
  }
  return (
    <Screen header={header} footer={<DeleteBar deletion={deletion} />} isScrollable={false}>
      <FlatList
        data={listing.files}
        extraData={deletion}
        onViewableItemsChanged={handleViewableItems}
        keyExtractor={(file) => file.fileId}
        ListHeaderComponent={<ListHeader listing={listing} deletion={deletion} />}
        renderItem={({item}) => (
          <FileRow
            file={item}
            isSelected={deletion.selectedIds.includes(item.fileId)}
            isDisabled={deletion.isDeleting}
            onToggle={() => deletion.toggleFile(item)}
          />
        )}
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

function ListHeader({listing, deletion}) {
  const {getText, formatBytes} = useLocale();
  const {freeBytes, totalBytes} = listing.storage;
  return (
    <Column gap="sm">
      <Card style={styles.storage}>
        <Row isWrapping style={styles.spread}>
          <Text variant="title">{getText('glasses.storage')}</Text>
          <Text variant="small" color="secondaryText">
            {getText('glasses.storageFree', {free: formatBytes(freeBytes), total: formatBytes(totalBytes)})}
          </Text>
        </Row>
        <ProgressBar label={getText('glasses.storage')} progress={1 - freeBytes / totalBytes} />
      </Card>
      <Row isWrapping style={styles.spread}>
        <SectionTitle>{getText('glasses.fileCount', {count: listing.files.length})}</SectionTitle>
        <Button
          size="compact"
          variant="text"
          label={getText(deletion.isAllSelected ? 'glasses.selectNone' : 'glasses.selectAll')}
          isDisabled={deletion.isDeleting}
          onPress={deletion.toggleAll}
        />
      </Row>
    </Column>
  );
}

function DeleteBar({deletion}) {
  const {getText} = useLocale();
  const {failure, selectedCount, isDeleting, deleteSelection} = deletion;
  const hasSelection = selectedCount > 0;
  return (
    <>
      {failure && (
        <ScrollView style={styles.failure}>
          <Banner isAlert icon="alert-circle-outline" tone="error" message={failure.title} detail={failure.message} />
        </ScrollView>
      )}
      <Button
        icon="trash-can-outline"
        variant={hasSelection ? 'danger' : 'tonal'}
        label={hasSelection ? getText('glasses.deleteFiles', {count: selectedCount}) : getText('glasses.selectPrompt')}
        isDisabled={!hasSelection}
        isLoading={isDeleting}
        onPress={deleteSelection}
      />
    </>
  );
}

const styles = StyleSheet.create({
  list: {gap: SPACING.sm, padding: SPACING.lg},
  storage: {gap: SPACING.md},
  spread: {justifyContent: 'space-between'},
  failure: {maxHeight: 160},
});
