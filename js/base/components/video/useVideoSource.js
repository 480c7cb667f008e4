import {useCallback, useEffect, useRef, useState} from 'react';
import {useIsOffline} from '../../api/connectionSlice';

/**
 * Keeps the source that is playing when only the signature of `url` changes. After an error it asks for a new URL
 * once, and loads again when the URL changes or the connection returns.
 * @returns {{source: {uri: string}, loadCount: number, status: 'loading' | 'ready' | 'refreshing' | 'failed'}}
 */
export function useVideoSource(url, onRefreshUrl) {
  const isOffline = useIsOffline();
  const [state, setState] = useState({source: {uri: url}, loadCount: 0, status: 'loading'});
  const [wasOffline, setWasOffline] = useState(isOffline);
  const canRefresh = useRef(true);

  const reloadSource = useCallback(
    () => setState(({loadCount}) => ({source: {uri: url}, loadCount: loadCount + 1, status: 'loading'})),
    [url],
  );

  if (isOffline !== wasOffline) {
    setWasOffline(isOffline);
    if (!isOffline && state.status !== 'ready') {
      reloadSource();
    }
  }

  const hasNewerUrl = state.status === 'failed' && state.source.uri !== url;
  useEffect(() => {
    if (hasNewerUrl) {
      reloadSource();
    }
  }, [hasNewerUrl, reloadSource]);

  function setStatus(status) {
    setState((current) => (current.loadCount === state.loadCount ? {...current, status} : current));
  }

  async function handleError() {
    if (canRefresh.current && onRefreshUrl) {
      canRefresh.current = false;
      setStatus('refreshing');
      await Promise.allSettled([onRefreshUrl()]);
    }
    setStatus('failed');
  }

  function handleLoad() {
    canRefresh.current = true;
    setStatus('ready');
  }

  function retryLoad() {
    canRefresh.current = true;
    reloadSource();
  }

  return {...state, isOffline, handleError, handleLoad, retryLoad};
}
