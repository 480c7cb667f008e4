import {useState} from 'react';
import {useDebounce} from 'use-debounce';

export const SEARCH_DELAY_MS = 250;

/** The text of a search field, and the `query` that follows it once typing pauses. */
export function useSearch() {
  const [searchText, onChangeSearchText] = useState('');
  const [query] = useDebounce(searchText.trim(), SEARCH_DELAY_MS);
  return {searchText, onChangeSearchText, query};
}
