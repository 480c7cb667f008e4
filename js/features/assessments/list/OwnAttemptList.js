import {useNavigation} from '@react-navigation/native';
import {listPageItems} from '../../../base/api/pagedQuery';
import {Card, PagedList} from '../../../base/components';
import {UploadCard} from '../../uploads/UploadCard';
import {useMergedUploads} from '../../uploads/useUploads';
import {AttemptRow} from '../AttemptRow';
import {useOwnAttemptPages} from '../queries';

/** The attempts that the user recorded as a trainee. A recording on this phone stands in for its attempt. */
export function OwnAttemptList({emptyState}) {
  const navigation = useNavigation();
  const result = useOwnAttemptPages();
  const {uploads, rows: attempts} = useMergedUploads(listPageItems(result.data), {kind: 'attempt'});

  function openAttempt({id, inviteToken}) {
    if (inviteToken) {
      navigation.navigate('Invite', {token: inviteToken, attemptId: id});
    } else {
      navigation.navigate('Result', {attemptId: id});
    }
  }

  function renderRow({item}) {
    return uploads.includes(item) ? (
      <UploadCard upload={item} />
    ) : (
      <Card hasPadding={false}>
        <AttemptRow avatarText={item.number} title={item.sopTitle} attempt={item} onPress={() => openAttempt(item)} />
      </Card>
    );
  }

  const getRowKey = (item) => (uploads.includes(item) ? `upload ${item.id}` : item.id);

  return (
    <PagedList
      result={result}
      keyExtractor={getRowKey}
      data={[...uploads, ...attempts]}
      renderItem={renderRow}
      emptyState={emptyState}
    />
  );
}
