import {useNavigation} from '@react-navigation/native';
import {ListRow, ListSection} from '../../../base/components';
import {useLocale} from '../../../base/i18n';
import {describeReview} from '../describeReview';

/** The published revision with its approver, the tags, the document number and the next review. */
export function DocumentSection({sop: {id: sopId, published, documentNumber, nextReviewOn, archivedAt, tags = []}}) {
  const navigation = useNavigation();
  const locale = useLocale();
  const {getText, formatDate} = locale;
  const publicationKey = published ? 'sops.publishing.publishedRevision' : 'sops.publishing.notPublished';
  return (
    <ListSection title={getText('sops.publishing.document')}>
      <ListRow
        icon="check-decagram-outline"
        label={getText(publicationKey, {number: published?.revision})}
        description={published && describeReview({...published, publishingState: 'published'}, locale)}
        onPress={() => navigation.navigate('SopHistory', {sopId})}
      />
      {!archivedAt && (
        <ListRow
          icon="tag-outline"
          label={getText('tags.title')}
          description={tags.map(({name}) => name).join(' · ') || getText('tags.none')}
          onPress={() => navigation.navigate('SopTags', {sopId})}
        />
      )}
      {!archivedAt && (
        <ListRow
          icon="calendar-check-outline"
          label={getText('sops.publishing.documentTitle')}
          description={[documentNumber, nextReviewOn && formatDate(nextReviewOn)].filter(Boolean).join(' · ')}
          onPress={() => navigation.navigate('SopDocument', {sopId})}
        />
      )}
    </ListSection>
  );
}
