export const HOTSPOT = {ssid: 'MentraLive_E511', password: 'simulated', address: '192.168.43.1'};

const START_DELAY_MS = 400;
const IDLE_TIMEOUT_MS = 120_000;

/** The glasses' Wi-Fi hotspot, which turns itself off when no HTTP request arrives. */
export function createHotspot({device, sendMessage}) {
  let idleTimer = null;

  function sendStatus() {
    const {ssid, password, address} = HOTSPOT;
    const {isHotspotOn} = device.getState();
    const credentials = isHotspotOn && {hotspot_ssid: ssid, hotspot_password: password, hotspot_gateway_ip: address};
    sendMessage({type: 'hotspot_status_update', hotspot_enabled: isHotspotOn, ...credentials});
  }

  function turnOff() {
    clearTimeout(idleTimer);
    device.setState({isHotspotOn: false, isJoined: false});
    sendStatus();
  }

  function recordActivity() {
    clearTimeout(idleTimer);
    idleTimer = setTimeout(turnOff, IDLE_TIMEOUT_MS);
  }

  function turnOn() {
    if (device.getState().hotspotFault === 'start') {
      const error_message = 'K900 vendor hotspot did not become ready';
      sendMessage({type: 'hotspot_error', error_message, timestamp: Date.now()});
      return;
    }
    device.setState({isHotspotOn: true});
    recordActivity();
    sendStatus();
  }

  return {
    sendStatus,
    recordActivity,
    dispose: () => clearTimeout(idleTimer),
    handlers: {set_hotspot_state: ({enabled}) => (enabled ? setTimeout(turnOn, START_DELAY_MS) : turnOff())},
  };
}
