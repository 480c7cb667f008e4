import {useRef, useState} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {useLocale} from '../../../../base/i18n';
import {RADIUS, useTheme} from '../../../../base/theme';
import {createAnnotation, createAnnotationAt, createPath, getStrokeWidth, getTargetPoint} from './geometry';

const MIN_DRAG_DISTANCE = 16;
const OUTLINE_WIDTH_FACTOR = 1.8;
const CENTER = {x: 0.5, y: 0.5};
const MOVES = {
  left: {key: 'sops.annotation.moveLeft', x: -0.1, y: 0},
  right: {key: 'sops.annotation.moveRight', x: 0.1, y: 0},
  up: {key: 'sops.editor.moveUp', x: 0, y: -0.1},
  down: {key: 'sops.editor.moveDown', x: 0, y: 0.1},
};

/**
 * The image `uri` at `size`, with `annotation` over it. A drag draws `shape`, a tap places one, and a screen reader
 * moves it with actions. Each passes the new annotation to `onChange`.
 */
export function AnnotationCanvas({uri, size, shape, annotation, onChange}) {
  const {colors} = useTheme();
  const {getText} = useLocale();
  const canvasRef = useRef(null);
  const startPointRef = useRef(null);
  const [draggedAnnotation, setDraggedAnnotation] = useState(null);
  const shownAnnotation = draggedAnnotation ?? annotation;

  function getPoint({nativeEvent: {pageX, pageY}}) {
    const {left, top} = canvasRef.current.getBoundingClientRect();
    return {x: (pageX - left) / size.width, y: (pageY - top) / size.height};
  }

  function continueDrag(event) {
    const [from, to] = [startPointRef.current, getPoint(event)];
    const distance = Math.hypot((to.x - from.x) * size.width, (to.y - from.y) * size.height);
    setDraggedAnnotation(distance < MIN_DRAG_DISTANCE ? null : createAnnotation(shape, from, to));
  }

  function finishDrag() {
    onChange(draggedAnnotation ?? createAnnotationAt(shape, startPointRef.current, size));
    setDraggedAnnotation(null);
  }

  function moveAnnotation({nativeEvent: {actionName}}) {
    const {x, y} = annotation ? getTargetPoint(annotation) : CENTER;
    onChange(createAnnotationAt(shape, {x: x + MOVES[actionName].x, y: y + MOVES[actionName].y}, size));
  }

  const path = shownAnnotation && createPath(shownAnnotation, size);
  const strokeProps = {d: path, fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round'};
  return (
    <View
      ref={canvasRef}
      accessible
      role="img"
      aria-label={getText('sops.annotation.canvas')}
      accessibilityActions={Object.entries(MOVES).map(([name, {key}]) => ({name, label: getText(key)}))}
      onAccessibilityAction={moveAnnotation}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={(event) => {
        startPointRef.current = getPoint(event);
      }}
      onResponderMove={continueDrag}
      onResponderRelease={finishDrag}
      onResponderTerminate={() => setDraggedAnnotation(null)}
      style={[styles.canvas, size]}
    >
      <View aria-hidden style={styles.content}>
        <Image source={{uri}} style={size} />
        {path && (
          <Svg {...size} style={styles.drawing}>
            <Path {...strokeProps} stroke={colors.onAction} strokeWidth={OUTLINE_WIDTH_FACTOR * getStrokeWidth(size)} />
            <Path {...strokeProps} stroke={colors.action} strokeWidth={getStrokeWidth(size)} />
          </Svg>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: {borderRadius: RADIUS.field, overflow: 'hidden', touchAction: 'none', userSelect: 'none'},
  content: {pointerEvents: 'none'},
  drawing: {position: 'absolute'},
});
