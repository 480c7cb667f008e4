import {useInfiniteQuery} from '@tanstack/react-query';
import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {fetchRevisionPage} from '../../../base/api/sops';
import {Card, Chip, Column, Icon, IconBadge, Row, Screen, PagedList, Text, TitleBar} from '../../../base/components';
import {useLocale} from '../../../base/i18n';
import {useServices} from '../../../base/ServicesContext';
import {SPACING} from '../../../base/theme';
import {describeReview} from '../describeReview';
import {PublishingChip} from '../publishing/PublishingChips';
import {useSop} from '../useSop';
import {describeSource} from './describeSource';

export function SopHistoryScreen({navigation, route}) {
  const {sopId} = route.params;
  const {getText} = useLocale();
  const {api} = useServices();
  const {bottom} = useSafeAreaInsets();
  const {data: sop} = useSop(sopId);
  const result = useInfiniteQuery({
    queryKey: ['sopRevisions', sopId],
    queryFn: ({pageParam}) => fetchRevisionPage(api, sopId, pageParam ?? undefined),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
  });

  return (
    <Screen header={<TitleBar title={getText('sops.history.title')} />} isScrollable={false}>
      <PagedList
        result={result}
        data={result.data?.pages.flatMap((page) => page.items) ?? []}
        keyExtractor={({revision}) => String(revision)}
        renderItem={({item, index}) => (
          <RevisionCard
            summary={item}
            isCurrent={index === 0}
            isPublished={item.revision === sop?.publishedRevision}
            onPress={() => navigation.navigate('SopRevision', {sopId, revision: item.revision})}
          />
        )}
        contentStyle={{paddingBottom: bottom + SPACING.lg}}
      />
    </Screen>
  );
}

function RevisionCard({summary, isCurrent, isPublished, onPress}) {
  const locale = useLocale();
  const {getText, formatDateTime} = locale;
  const source = describeSource(summary, getText);
  const lines = [
    source.label,
    formatDateTime(summary.createdAt),
    summary.reviewedAt && describeReview(summary, locale),
  ];
  return (
    <Card onPress={onPress} style={styles.card}>
      <IconBadge icon={source.icon} tone={isCurrent ? 'primary' : 'info'} size={44} />
      <Column gap="xs" isFlexible>
        <Row isWrapping>
          <Text variant="title">{getText('sops.history.revision', {number: summary.revision})}</Text>
          {isCurrent && <Chip label={getText('sops.history.current')} tone="info" />}
          {isPublished && <PublishingChip name="published" />}
          {summary.returnedAt && <PublishingChip name="returned" />}
        </Row>
        <Text variant="small" color="secondaryText">
          {lines.filter(Boolean).join('\n')}
        </Text>
        {summary.changeNote ? (
          <Text variant="small" numberOfLines={3}>
            {summary.changeNote}
          </Text>
        ) : null}
      </Column>
      <Icon name="chevron-right" color="secondaryText" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
});
