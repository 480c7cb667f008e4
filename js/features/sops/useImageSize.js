import {useQuery} from '@tanstack/react-query';
import {Image} from 'react-native';

function fetchImageSize(uri) {
  return new Promise((resolve, reject) => Image.getSize(uri, (width, height) => resolve({width, height}), reject));
}

/** The query of the `{width, height}` of the image at `uri`, which may be null. */
export function useImageSize(uri) {
  return useQuery({queryKey: ['imageSize', uri], queryFn: () => fetchImageSize(uri), enabled: Boolean(uri)});
}
