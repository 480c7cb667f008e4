import {Thumbnail} from '../../base/components';
import {createStyles} from '../../base/theme';

/** The image of a step that has an annotation, whole and large enough to read it. Nothing for any other step. */
export function AnnotatedImage({step, isCached}) {
  const styles = useStyles();
  return step.annotation ? (
    <Thumbnail
      uri={step.imageUrl}
      isCached={isCached}
      resizeMode="contain"
      placeholderIcon="image-outline"
      style={styles.image}
    />
  ) : null;
}

const useStyles = createStyles((colors) => ({
  image: {width: '100%', maxHeight: 280, aspectRatio: 3 / 2, backgroundColor: colors.media},
}));
