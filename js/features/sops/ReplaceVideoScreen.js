import {Screen, Text, TitleBar} from '../../base/components';
import {useLocale} from '../../base/i18n';
import {VideoSources} from './VideoSources';

/** Route parameters: `sopId` and its `title`. */
export function ReplaceVideoScreen({route}) {
  const {sopId, title} = route.params;
  const {getText} = useLocale();
  return (
    <Screen header={<TitleBar isModal title={getText('imports.replaceVideo')} />}>
      <Text variant="heading">{title}</Text>
      <Text color="secondaryText">{getText('imports.replaceMessage')}</Text>
      <VideoSources target={{kind: 'sop', replacedSopId: sopId, title}} maxCount={1} />
    </Screen>
  );
}
