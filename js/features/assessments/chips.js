import {Chip} from '../../base/components';
import {useLocale} from '../../base/i18n';
import {getOutcomeStyle, VERDICT_STYLES} from './outcomes';

function StyledChip({labelKey, ...chipProps}) {
  const {getText} = useLocale();
  return <Chip label={getText(labelKey)} {...chipProps} />;
}

export function VerdictChip({verdict, style}) {
  return <StyledChip {...VERDICT_STYLES[verdict]} style={style} />;
}

export function OutcomeChip({attempt, style}) {
  return <StyledChip {...getOutcomeStyle(attempt)} style={style} />;
}
