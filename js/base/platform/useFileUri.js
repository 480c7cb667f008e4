import {useEffect, useState} from 'react';
import {usePlatform} from './PlatformContext';

/** Returns a URI that displays the local file `name`, or null while `name` is null or unresolved. */
export function useFileUri(name) {
  const {files, crashReports} = usePlatform();
  const [resolved, setResolved] = useState(null);

  useEffect(() => {
    let isCurrent = true;
    if (name) {
      files.getUri(name).then((uri) => isCurrent && setResolved({name, uri}), crashReports.recordError);
    }
    return () => {
      isCurrent = false;
    };
  }, [files, crashReports, name]);

  return resolved && resolved.name === name ? resolved.uri : null;
}
