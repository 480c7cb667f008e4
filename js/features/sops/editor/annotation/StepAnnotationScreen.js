import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button, ErrorState, Row, Screen, SkeletonBlock, Text, TitleBar} from '../../../../base/components';
import {useLocale} from '../../../../base/i18n';
import {SPACING} from '../../../../base/theme';
import {useImageSize} from '../../useImageSize';
import {updateStep} from '../draftsSlice';
import {findNearestFrameIndex} from '../stepOperations';
import {useDraft} from '../useDraft';
import {useFrames} from '../useFrames';
import {AnnotationCanvas} from './AnnotationCanvas';
import {createAnnotationAt, getTargetPoint, SHAPES} from './geometry';

/** The frame at `imageSec` as it is stored, with its size. A saved step's `imageUrl` already has its annotation. */
function useFrame(sopId, imageSec) {
  const framesQuery = useFrames(sopId);
  const url = framesQuery.data?.[findNearestFrameIndex(framesQuery.data, imageSec)]?.url;
  const sizeQuery = useImageSize(url);
  const {error, refetch} = url ? sizeQuery : framesQuery;
  return {url, size: sizeQuery.data, error, refetch};
}

function fitSize(size, bounds) {
  const scale = Math.min(bounds.width / size.width, bounds.height / size.height);
  return {width: size.width * scale, height: size.height * scale};
}

/** Draws an arrow or a circle on a step's image. A new drawing replaces the last one. */
export function StepAnnotationScreen({navigation, route}) {
  const {sopId, stepId} = route.params;
  const {getText} = useLocale();
  const {draft, editDraft} = useDraft(sopId);
  const step = draft?.content.steps.find(({id}) => id === stepId);
  const frame = useFrame(sopId, step?.imageSec);
  const [shape, setShape] = useState(step?.annotation?.shape ?? 'arrow');
  const [bounds, setBounds] = useState(null);
  const changeAnnotation = (annotation) => editDraft(updateStep, {stepId, changes: {annotation, imageUrl: frame.url}});

  function selectShape(name) {
    setShape(name);
    if (frame.size && step?.annotation && step.annotation.shape !== name) {
      changeAnnotation(createAnnotationAt(name, getTargetPoint(step.annotation), frame.size));
    }
  }

  function renderImage() {
    if (frame.size && bounds && step) {
      const canvasProps = {uri: frame.url, size: fitSize(frame.size, bounds), shape, annotation: step.annotation};
      return <AnnotationCanvas {...canvasProps} onChange={changeAnnotation} />;
    }
    return frame.error ? (
      <ErrorState error={frame.error} onRetry={frame.refetch} />
    ) : (
      <SkeletonBlock width="100%" height="50%" />
    );
  }

  const removeButton = (
    <Button
      label={getText('sops.annotation.remove')}
      variant="text"
      isDisabled={!step?.annotation || !frame.url}
      onPress={() => changeAnnotation(null)}
      style={styles.remove}
    />
  );
  const footer = (
    <>
      <Row role="radiogroup">
        {Object.entries(SHAPES).map(([name, {key, icon}]) => (
          <Button
            key={name}
            role="radio"
            aria-checked={name === shape}
            label={getText(key)}
            icon={icon}
            variant={name === shape ? 'action' : 'tonal'}
            size="compact"
            onPress={() => selectShape(name)}
            style={styles.shape}
          />
        ))}
      </Row>
      <Button label={getText('common.done')} onPress={() => navigation.goBack()} />
    </>
  );
  return (
    <Screen
      header={<TitleBar title={getText('sops.annotation.title')} actions={removeButton} />}
      footer={footer}
      isScrollable={false}
      contentStyle={styles.content}
    >
      <View testID="annotation-area" onLayout={({nativeEvent}) => setBounds(nativeEvent.layout)} style={styles.area}>
        {renderImage()}
      </View>
      <Text variant="small" color="secondaryText" isCentered>
        {getText(SHAPES[shape].hintKey)}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {padding: SPACING.lg, paddingTop: SPACING.sm, gap: SPACING.md},
  area: {flex: 1, alignItems: 'center', justifyContent: 'center'},
  remove: {marginRight: SPACING.xs},
  shape: {flex: 1},
});
