import {useNavigation} from '@react-navigation/native';
import {Card, ListRow} from '../../../base/components';
import {useLocale} from '../../../base/i18n';

/** The rows that open what `content` holds besides its steps, and the screen for pasting steps. */
export function DetailsCard({sopId, content: {title, transcript}, style}) {
  const navigation = useNavigation();
  const {getText} = useLocale();
  return (
    <Card hasPadding={false} style={style}>
      <ListRow
        icon="text-box-edit-outline"
        label={title}
        description={getText('sops.editor.detailsSummary')}
        onPress={() => navigation.navigate('SopDetailsEditor', {sopId})}
      />
      {transcript.length > 0 && (
        <ListRow
          icon="closed-caption-outline"
          label={getText('sops.captions.title')}
          value={transcript.every(({isHidden}) => isHidden) ? getText('sops.captions.hidden') : null}
          onPress={() => navigation.navigate('SopCaptions', {sopId})}
        />
      )}
      <ListRow
        icon="content-paste"
        label={getText('imports.pasteSteps')}
        onPress={() => navigation.navigate('SopOutline', {sopId})}
      />
    </Card>
  );
}
