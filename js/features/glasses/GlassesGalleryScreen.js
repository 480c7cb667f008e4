import {useState} from 'react';
import {FlatList, StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useSelector} from 'react-redux';
import {selectUserId} from '../../base/api/sessionSlice';
import {Banner, Button, Card, EmptyState, IconButton, Screen, SkeletonBlock, TitleBar} from '../../base/components';
import {useLocale} from '../../base/i18n';
import {useServices} from '../../base/ServicesContext';
import {SPACING} from '../../base/theme';
import {GalleryTile} from './GalleryTile';
import {GlassesIllustration} from './GlassesIllustration';
import {ImportProgress} from './ImportProgress';
import {ProblemState} from './ProblemState';
import {useGlassesFiles} from './useGlassesFiles';
import {useImport} from './useImport';

const SKELETON_TILE_COUNT = 4;
const MAX_TWO_COLUMN_FONT_SCALE = 1.4;

export function GlassesGalleryScreen({navigation, route}) {
  const {target} = route.params;
  const {getText} = useLocale();
  const {glasses} = useServices();
  const userId = useSelector(selectUserId);
  const {listing, errorCode, isFetching, refetch, updateFiles, handleViewableItems} = useGlassesFiles();
  const {currentImport, startImport, cancelImport, retryImport} = useImport();
  const [selectedFile, setSelectedFile] = useState(null);
  const videos = listing?.files.filter((file) => file.isVideo);
  const hasGrid = !currentImport && videos?.length > 0;

  function importVideo(file) {
    setSelectedFile(file);
    startImport((options) => glasses.importFile(file, {target, userId, ...options}));
  }

  async function returnToGrid() {
    cancelImport();
    const checkedFiles = await glasses.addDownloadedBytes(videos ?? []);
    const bytesById = new Map(checkedFiles.map((file) => [file.fileId, file.downloadedBytes]));
    updateFiles((files) => files.map((file) => ({...file, downloadedBytes: bytesById.get(file.fileId) ?? 0})));
  }

  function renderContent() {
    if (currentImport?.errorCode) {
      const dismissal = {label: getText('glasses.backToGallery'), onPress: returnToGrid};
      return <ProblemState code={currentImport.errorCode} onRetry={retryImport} dismissal={dismissal} />;
    }
    if (currentImport) {
      const {progress} = currentImport;
      return <ImportProgress progress={progress} previewUri={selectedFile.previewUri} onCancel={returnToGrid} />;
    }
    if (errorCode) {
      return <ProblemState code={errorCode} onRetry={refetch} />;
    }
    if (!videos) {
      return <GallerySkeleton />;
    }
    return hasGrid ? (
      <VideoGrid videos={videos} onSelect={importVideo} onViewableItemsChanged={handleViewableItems} />
    ) : (
      <EmptyState
        illustration={<GlassesIllustration />}
        title={getText('glasses.galleryEmptyTitle')}
        message={getText('glasses.galleryEmptyMessage')}
      >
        <Button
          icon="record-circle-outline"
          label={getText('glasses.recordTitle')}
          onPress={() => navigation.replace('GlassesRecorder', {target})}
        />
      </EmptyState>
    );
  }

  const refreshButton = videos && !currentImport && (
    <IconButton icon="refresh" label={getText('glasses.refresh')} isDisabled={isFetching} onPress={refetch} />
  );
  return (
    <Screen header={<TitleBar title={getText('glasses.gallery')} actions={refreshButton} />} isScrollable={!hasGrid}>
      {renderContent()}
    </Screen>
  );
}

function VideoGrid({videos, onSelect, onViewableItemsChanged}) {
  const {getText} = useLocale();
  const {bottom} = useSafeAreaInsets();
  const columnCount = useWindowDimensions().fontScale > MAX_TWO_COLUMN_FONT_SCALE ? 1 : 2;
  return (
    <FlatList
      // FlatList cannot change numColumns while it is mounted.
      key={columnCount}
      data={videos}
      numColumns={columnCount}
      onViewableItemsChanged={onViewableItemsChanged}
      keyExtractor={(file) => file.fileId}
      ListHeaderComponent={
        <Banner icon="wifi" tone="info" message={getText('glasses.hotspotNote')} style={styles.note} />
      }
      renderItem={({item}) => (
        <View style={[styles.cell, columnCount === 1 && styles.fullWidthCell]}>
          <GalleryTile file={item} onPress={() => onSelect(item)} />
        </View>
      )}
      contentContainerStyle={[styles.list, {paddingBottom: bottom + SPACING.lg}]}
    />
  );
}

function GallerySkeleton() {
  const {getText} = useLocale();
  return (
    <View accessible role="progressbar" aria-label={getText('glasses.joining')} style={styles.skeleton}>
      <Banner icon="wifi" tone="info" message={getText('glasses.joining')} style={styles.note} />
      <View style={styles.skeletonGrid}>
        {Array.from({length: SKELETON_TILE_COUNT}, (_value, index) => (
          <View key={index} style={styles.cell}>
            <Card style={styles.skeletonTile}>
              <SkeletonBlock height={120} />
              <SkeletonBlock width="50%" />
              <SkeletonBlock width="75%" />
            </Card>
          </View>
        ))}
      </View>
    </View>
  );
}

const CELL_PADDING = SPACING.md / 2;

const styles = StyleSheet.create({
  list: {padding: SPACING.lg - CELL_PADDING},
  note: {margin: CELL_PADDING},
  cell: {width: '50%', padding: CELL_PADDING},
  fullWidthCell: {width: '100%'},
  skeleton: {margin: -CELL_PADDING},
  skeletonGrid: {flexDirection: 'row', flexWrap: 'wrap'},
  skeletonTile: {gap: SPACING.sm, padding: CELL_PADDING, paddingBottom: SPACING.md},
});
