import {StyleSheet} from 'react-native';
import {Thumbnail, useCachedImage} from '../../base/components';
import {useImageSize} from './useImageSize';

const MAX_HEIGHT = 320;
const DEFAULT_ASPECT_RATIO = 16 / 9;

/** The image of a step that has an annotation, whole and large enough to read it. Other props go to Thumbnail. */
export function AnnotatedImage({step, ...props}) {
  return step.annotation ? <WholeImage url={step.imageUrl} {...props} /> : null;
}

function WholeImage({url, isCached = false, ...props}) {
  const cachedUri = useCachedImage(isCached ? url : null);
  const uri = isCached ? cachedUri : url;
  const {data: size} = useImageSize(uri);
  const aspectRatio = size ? size.width / size.height : DEFAULT_ASPECT_RATIO;
  return (
    <Thumbnail
      uri={uri}
      resizeMode="contain"
      placeholderIcon="image-outline"
      style={[styles.image, {aspectRatio, maxWidth: MAX_HEIGHT * aspectRatio}]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({image: {width: '100%', alignSelf: 'center'}});
