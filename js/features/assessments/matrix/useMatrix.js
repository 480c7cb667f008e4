import {useInfiniteQuery, useQueries} from '@tanstack/react-query';
import {useEffect, useMemo} from 'react';
import {createPagedQueryOptions, listPageItems} from '../../../base/api/pagedQuery';
import {fetchMatrixTile} from '../../../base/api/reports';
import {useServices} from '../../../base/ServicesContext';
import {ROOT_KEY} from '../../trainees/queries';
import {usePolling} from '../queries';
import {COLUMN_PAGE_SIZE, indexTiles, listPageCursors, ROW_PAGE_SIZE} from './matrixLayout';

function combineTiles(results) {
  return {getCell: indexTiles(results.flatMap(({data}) => data ?? [])), error: results.find(({error}) => error)?.error};
}

/** Loads the next page of the infinite query `result` when `isNeeded`. */
function useNextPage({hasNextPage, isFetching, isError, fetchNextPage, data}, isNeeded) {
  const shouldFetch = isNeeded && hasNextPage && !isFetching && !isError;
  useEffect(() => {
    if (shouldFetch) {
      fetchNextPage();
    }
  }, [shouldFetch, fetchNextPage, data]);
}

/**
 * Loads the people and the SOPs of `filter` (`{groupId, status}`) as far as `rowRange` and `columnRange` reach, and the
 * tiles of cells where the ranges cross. The axes are lists of their own, so scrolling loads no cell that is out of view.
 */
export function useMatrix(filter, {rowRange, columnRange}) {
  const {api} = useServices();
  const refetchInterval = usePolling();
  const fetchTile = (page) =>
    fetchMatrixTile(api, {...filter, limit: ROW_PAGE_SIZE, sopLimit: COLUMN_PAGE_SIZE, ...page});

  const rowResult = useInfiniteQuery({
    queryKey: [ROOT_KEY, 'matrixRows', filter],
    ...createPagedQueryOptions((page) => fetchTile({...page, sopLimit: 1})),
    refetchInterval,
  });
  const columnResult = useInfiniteQuery({
    queryKey: [ROOT_KEY, 'matrixColumns', filter],
    ...createPagedQueryOptions(async ({cursor, signal}) => {
      const {sops, nextSopCursor} = await fetchTile({sopCursor: cursor, limit: 1, signal});
      return {items: sops, nextCursor: nextSopCursor};
    }),
    refetchInterval,
  });
  const trainees = useMemo(() => listPageItems(rowResult.data), [rowResult.data]);
  const sops = useMemo(() => listPageItems(columnResult.data), [columnResult.data]);
  useNextPage(rowResult, rowRange.end >= trainees.length);
  useNextPage(columnResult, columnRange.end >= sops.length);

  const cursors = listPageCursors(rowResult.data?.pageParams ?? [null], rowRange, ROW_PAGE_SIZE);
  const sopCursors = listPageCursors(columnResult.data?.pageParams ?? [null], columnRange, COLUMN_PAGE_SIZE);
  const tiles = useQueries({
    queries: cursors.flatMap((cursor) =>
      sopCursors.map((sopCursor) => ({
        queryKey: [ROOT_KEY, 'matrixTile', filter, cursor, sopCursor],
        queryFn: ({signal}) => fetchTile({cursor, sopCursor, signal}),
        refetchInterval,
      })),
    ),
    combine: combineTiles,
  });

  return {
    trainees,
    sops,
    getCell: tiles.getCell,
    isLoaded: Boolean(rowResult.data && columnResult.data),
    error: rowResult.error ?? columnResult.error ?? tiles.error,
  };
}
