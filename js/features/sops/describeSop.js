const PHASE_KEYS = {
  queued: 'library.phaseQueued',
  converting: 'library.phaseConverting',
  transcribing: 'library.phaseTranscribing',
  analyzing: 'library.phaseAnalyzing',
};

/** Returns the line under an SOP's title: its progress, its failure, or its size and date. */
export function describeSop(sop, {getText, getErrorText, formatDay}) {
  switch (sop.status) {
    case 'uploading':
      return getText('library.waitingForVideo');
    case 'processing':
      return getText(PHASE_KEYS[sop.phase ?? 'queued']);
    case 'failed':
      return getErrorText({code: sop.errorCode});
    default:
      return `${getText('common.stepCount', {count: sop.stepCount})} · ${formatDay(sop.createdAt)}`;
  }
}
