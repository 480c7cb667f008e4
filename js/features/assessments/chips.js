import {StyledChip} from '../trainees/statuses';
import {getOutcomeStyle, VERDICT_STYLES} from './outcomes';

export function VerdictChip({verdict, style}) {
  return <StyledChip {...VERDICT_STYLES[verdict]} style={style} />;
}

export function OutcomeChip({attempt, style}) {
  return <StyledChip {...getOutcomeStyle(attempt)} style={style} />;
}
