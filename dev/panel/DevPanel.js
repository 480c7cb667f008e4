import {useSyncExternalStore} from 'react';
import {createRoot} from 'react-dom/client';

const HOTSPOT_FAULTS = ['start', 'join', 'declined', 'wifi_off'];
const PERMISSION_KINDS = ['camera', 'microphone', 'bluetooth', 'location'];

/** Shows the stand-ins' controls beside the preview. web/index.html hides the panel in a narrow window. */
export function mountDevPanel({platform, glasses, faults, services}) {
  createRoot(document.getElementById('dev-panel')).render(
    <>
      <CameraControls platform={platform} />
      <NetworkControls faults={faults} queryClient={services.queryClient} />
      <GlassesControls glasses={glasses} />
    </>,
  );
}

function Toggle({label, onChange, ...inputProps}) {
  return (
    <label>
      {label}
      <input type="checkbox" onChange={(event) => onChange(event.target.checked)} {...inputProps} />
    </label>
  );
}

function Choice({label, options, onChange, ...selectProps}) {
  return (
    <label>
      {label}
      <select onChange={(event) => onChange(event.target.value)} {...selectProps}>
        {options.map((option) => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}

function CameraControls({platform}) {
  return (
    <fieldset>
      <legend>Phone</legend>
      <Choice
        label="Camera shows"
        options={platform.sampleVideos.map((video) => video.name)}
        onChange={platform.chooseVideo}
      />
      <input
        type="file"
        accept="video/*"
        aria-label="Video file for the camera"
        onChange={(event) => platform.chooseVideo(event.target.files[0])}
      />
      {PERMISSION_KINDS.map((kind) => (
        <Toggle
          key={kind}
          label={`Block ${kind}`}
          onChange={(isBlocked) => platform.setPermission(kind, isBlocked ? 'blocked' : 'granted')}
        />
      ))}
      <Toggle label="In the background" onChange={(isInBackground) => platform.setForeground(!isInBackground)} />
      <input
        placeholder="Paste a link and press Enter"
        onKeyDown={(event) => event.key === 'Enter' && platform.openLink(event.target.value.trim())}
      />
    </fieldset>
  );
}

function NetworkControls({faults, queryClient}) {
  function setFaults(changes) {
    Object.assign(faults, changes);
    queryClient.invalidateQueries();
  }
  return (
    <fieldset>
      <legend>Network</legend>
      <Toggle label="Offline" onChange={(isOffline) => setFaults({isOffline})} />
      <Toggle label="Delay by 2 s" onChange={(isDelayed) => setFaults({delayMs: isDelayed ? 2000 : 0})} />
      <button onClick={() => setFaults({isSessionRejected: true})}>Reject the session</button>
    </fieldset>
  );
}

function GlassesControls({glasses}) {
  const state = useSyncExternalStore(glasses.subscribe, glasses.getState);
  return (
    <fieldset>
      <legend>Glasses{state.isRecording && ' (recording)'}</legend>
      <button onClick={() => glasses.pressButton('long')}>
        {state.isRecording ? 'Stop' : 'Start'} with the button
      </button>
      <button onClick={() => glasses.enterPairingMode()}>Enter pairing mode</button>
      <Toggle label="In range" checked={state.isInRange} onChange={glasses.setInRange} />
      <Toggle label="Storage full" checked={state.isStorageFull} onChange={glasses.setStorageFull} />
      <label>
        Battery {state.batteryPercent}%
        <input
          type="range"
          value={state.batteryPercent}
          onChange={(event) => glasses.setBatteryPercent(Number(event.target.value))}
        />
      </label>
      <Choice
        label="Bluetooth"
        options={['on', 'off', 'unauthorized']}
        value={state.bluetoothState}
        onChange={glasses.setBluetoothState}
      />
      <Choice
        label="Hotspot fault"
        options={['none', ...HOTSPOT_FAULTS]}
        value={state.hotspotFault ?? 'none'}
        onChange={(fault) => glasses.setHotspotFault(fault === 'none' ? null : fault)}
      />
      <button onClick={() => glasses.setTransferFault(0.6)}>Break the next import at 60%</button>
    </fieldset>
  );
}
