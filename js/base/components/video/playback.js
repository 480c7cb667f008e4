import EventEmitter from 'eventemitter3';
import {useEffect, useState, useSyncExternalStore} from 'react';
import {getClip} from './intervals';

/**
 * The state of one player, kept outside React so that the playback time re-renders only its subscribers.
 * `clip` (`{startSec, endSec}` or null) is the interval that loops.
 */
export function createPlayback({clip = null, timeSec = clip?.startSec ?? 0, isPlaying = false, isMuted = false} = {}) {
  const emitter = new EventEmitter();
  let state = {timeSec, isPlaying, clip, isMuted, rate: 1, isCaptionVisible: false};

  function updateState(changes) {
    state = {...state, ...changes};
    emitter.emit('change');
  }

  function addListener(eventName, listener) {
    emitter.on(eventName, listener);
    return () => emitter.off(eventName, listener);
  }

  function moveTo(targetSec, changes) {
    updateState({timeSec: targetSec, ...changes});
    emitter.emit('seek', targetSec);
  }

  /** Seeking outside the clip ends the loop. */
  function seekTo(targetSec) {
    const isInsideClip = state.clip && targetSec >= state.clip.startSec && targetSec < state.clip.endSec;
    moveTo(targetSec, {clip: isInsideClip ? state.clip : null});
  }

  function reportProgress(currentSec) {
    if (state.clip && currentSec >= state.clip.endSec) {
      moveTo(state.clip.startSec);
    } else {
      updateState({timeSec: currentSec});
    }
  }

  return {
    getState: () => state,
    subscribe: (listener) => addListener('change', listener),
    subscribeToSeeks: (listener) => addListener('seek', listener),
    play: () => updateState({isPlaying: true}),
    pause: () => updateState({isPlaying: false}),
    togglePlaying: () => updateState({isPlaying: !state.isPlaying}),
    toggleMuted: () => updateState({isMuted: !state.isMuted}),
    toggleCaptions: () => updateState({isCaptionVisible: !state.isCaptionVisible}),
    setRate: (rate) => updateState({rate}),
    seekTo,
    playFrom: (targetSec) => moveTo(targetSec, {clip: null, isPlaying: true}),
    /** Moves to the start of `nextClip` and loops it, without changing whether the video plays. */
    setClip: (nextClip) => moveTo(nextClip.startSec, {clip: nextClip}),
    reportProgress,
    reportEnd: () => (state.clip ? moveTo(state.clip.startSec) : moveTo(0, {isPlaying: false})),
  };
}

/** Returns the component's playback. `initialState` is `{timeSec, isPlaying, isMuted, clip}`, each optional. */
export function usePlayback(initialState) {
  return useState(() => createPlayback(initialState))[0];
}

/** Returns a playback that loops the interval `startSec` to `endSec`, also when they change. */
export function useClipPlayback({startSec, endSec}, {isPlaying}) {
  const playback = usePlayback({clip: getClip({startSec, endSec}), isPlaying});
  useEffect(() => {
    const clip = getClip({startSec, endSec});
    if (clip) {
      playback.setClip(clip);
    }
  }, [playback, startSec, endSec]);
  return playback;
}

/** Re-renders when the result of `selectValue(state)` changes by identity. */
export function usePlaybackState(playback, selectValue) {
  return useSyncExternalStore(playback.subscribe, () => selectValue(playback.getState()));
}
