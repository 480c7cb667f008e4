import {useCallback, useEffect, useRef, useState} from 'react';
import {useIsOffline} from '../../api/connectionSlice';
import {fetchIsConverting} from '../../api/videos';
import {useServices} from '../../ServicesContext';

const CONVERSION_POLL_INTERVAL_MS = 3000;

/**
 * Keeps the source that is playing when only the signature of `url` changes. After an error it asks for a new URL
 * once, and loads again when the URL changes, the connection returns or the server has converted the video.
 * @returns {{source: {uri: string}, loadCount: number,
 *   status: 'loading' | 'ready' | 'converting' | 'refreshing' | 'failed'}}
 */
export function useVideoSource(url, onRefreshUrl) {
  const {api} = useServices();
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

  const isConverting = state.status === 'converting';
  useEffect(() => {
    if (!isConverting) {
      return undefined;
    }
    let isCurrent = true;
    const timer = setInterval(async () => {
      if (!(await fetchIsConverting(api, url)) && isCurrent) {
        reloadSource();
      }
    }, CONVERSION_POLL_INTERVAL_MS);
    return () => {
      isCurrent = false;
      clearInterval(timer);
    };
  }, [api, isConverting, reloadSource, url]);

  function setStatus(status) {
    setState((current) => (current.loadCount === state.loadCount ? {...current, status} : current));
  }

  async function handleError() {
    if (await fetchIsConverting(api, url)) {
      setStatus('converting');
      return;
    }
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
