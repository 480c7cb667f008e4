import {Chip, Row} from '../../base/components';
import {useLocale} from '../../base/i18n';

export function ToolChips({tools}) {
  const {getText} = useLocale();
  if (tools.length === 0) {
    return null;
  }
  return (
    <Row role="group" aria-label={getText('sops.detail.tools')} isWrapping>
      {tools.map((tool, index) => (
        <Chip key={index} label={tool} icon="wrench-outline" />
      ))}
    </Row>
  );
}
