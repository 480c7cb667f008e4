import {useEffect, useEffectEvent, useState} from 'react';
import {usePlatform} from '../platform/PlatformContext';

/** Returns the file name that caches a media URL. The query holds a signature that changes; the path does not. */
export function getCachedImageName(url) {
  const path = url.replace(/^\w+:\/\/[^/]+\//, '').split('?')[0];
  return `images/${path.replace(/[^\w.-]/g, '_')}`;
}

/** Returns the URI of a copy of the image on the phone, or null while there is none. */
export function useCachedImage(url) {
  const {files} = usePlatform();
  const name = url ? getCachedImageName(url) : null;
  const [image, setImage] = useState(null);
  const storeImage = useEffectEvent((uri) => image?.name !== name && setImage({name, uri}));

  useEffect(() => {
    let isCurrent = true;
    if (url) {
      // A download that fails leaves the placeholder, and is tried again on the next mount or with the next URL.
      files.cacheImage({url, name}).then(
        (uri) => isCurrent && storeImage(uri),
        () => {},
      );
    }
    return () => {
      isCurrent = false;
    };
  }, [files, url, name]);

  return image?.name === name ? image.uri : null;
}
