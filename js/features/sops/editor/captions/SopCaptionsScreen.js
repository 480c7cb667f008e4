import {memo} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Button, Column, IconButton, Row, Screen, Text, Touchable} from '../../../../base/components';
import {usePlayback, usePlaybackState} from '../../../../base/components/video';
import {formatDuration, useLocale} from '../../../../base/i18n';
import {usePlatform} from '../../../../base/platform/PlatformContext';
import {SPACING, TARGET_SIZE} from '../../../../base/theme';
import {setCaptionsHidden, updateCaption} from '../draftsSlice';
import {EditorBar} from '../EditorBar';
import {EditorVideo} from '../EditorVideo';
import {InlineField} from '../InlineField';
import {useDraft} from '../useDraft';
import {useSaveDraft} from '../useSaveDraft';
import {MAX_CAPTION_LENGTH} from '../validation';

/** Corrects and hides the captions of the draft. */
export function SopCaptionsScreen({route}) {
  const {sopId} = route.params;
  const {getText} = useLocale();
  const {AwareScrollView} = usePlatform().keyboard;
  const {bottom} = useSafeAreaInsets();
  const {draft, editDraft} = useDraft(sopId);
  const saving = useSaveDraft(sopId);
  const playback = usePlayback();
  if (!draft) {
    return null;
  }
  const {transcript, steps} = draft.content;
  const areAllHidden = transcript.every(({isHidden}) => isHidden);
  const header = (
    <>
      <EditorBar title={getText('sops.captions.title')} draft={draft} saving={saving} />
      <EditorVideo sopId={sopId} playback={playback} steps={steps} />
    </>
  );
  const introduction = (
    <Row gap="md" style={styles.introduction}>
      <Text variant="small" color="secondaryText" style={styles.hint}>
        {getText('sops.captions.hint')}
      </Text>
      <Button
        label={getText(areAllHidden ? 'sops.captions.showAll' : 'sops.captions.hideAll')}
        variant="tonal"
        size="compact"
        onPress={() => editDraft(setCaptionsHidden, {isHidden: !areAllHidden})}
      />
    </Row>
  );
  return (
    <Screen header={header} isScrollable={false}>
      <FlatList
        data={transcript}
        renderItem={({item, index}) => (
          <CaptionRow caption={item} index={index} playback={playback} editDraft={editDraft} />
        )}
        renderScrollComponent={(props) => <AwareScrollView bottomOffset={SPACING.xl} {...props} />}
        keyboardShouldPersistTaps="handled"
        removeClippedSubviews={false}
        ListHeaderComponent={introduction}
        contentContainerStyle={[styles.list, {paddingBottom: bottom + SPACING.lg}]}
      />
    </Screen>
  );
}

const CaptionRow = memo(({caption: {startSec, endSec, text, isHidden}, index, playback, editDraft}) => {
  const {getText} = useLocale();
  const isCurrent = usePlaybackState(playback, ({timeSec}) => timeSec >= startSec && timeSec < endSec);
  const time = formatDuration(startSec);
  const changeCaption = (changes) => editDraft(updateCaption, {index, changes});
  const visibilityButton = (
    <IconButton
      icon={isHidden ? 'eye-off-outline' : 'eye-outline'}
      color={isHidden ? 'warning' : 'secondaryText'}
      label={getText(isHidden ? 'sops.captions.show' : 'sops.captions.hide', {time})}
      onPress={() => changeCaption({isHidden: !isHidden})}
    />
  );
  return (
    <Row gap="xs" style={styles.row}>
      <Touchable
        aria-label={getText('sops.captions.play', {time})}
        onPress={() => playback.playFrom(startSec)}
        style={styles.time}
      >
        <Text variant="label" color={isCurrent ? 'text' : 'primary'} style={isCurrent && styles.currentTime}>
          {time}
        </Text>
      </Touchable>
      <Column isFlexible>
        <InlineField
          label={getText('sops.captions.field', {time})}
          value={text}
          color={isHidden ? 'secondaryText' : 'text'}
          isStruckOut={isHidden}
          maxLength={MAX_CAPTION_LENGTH}
          submitBehavior="blurAndSubmit"
          returnKeyType="done"
          action={visibilityButton}
          onChangeText={(newText) => changeCaption({text: newText})}
        />
      </Column>
    </Row>
  );
});

const styles = StyleSheet.create({
  list: {padding: SPACING.lg, paddingLeft: SPACING.sm, gap: SPACING.sm},
  introduction: {paddingLeft: SPACING.sm, paddingBottom: SPACING.xs},
  hint: {flex: 1},
  row: {alignItems: 'flex-start'},
  time: {minWidth: 52, minHeight: TARGET_SIZE.regular + 2, alignItems: 'center', justifyContent: 'center'},
  currentTime: {textDecorationLine: 'underline'},
});
