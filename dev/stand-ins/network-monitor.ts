import type {NetworkMonitor} from '../../services/dependencies';
import type {DeviceControls, DeviceControlsStore} from '../device-controls';

function isConnected({networkMode}: DeviceControls): boolean {
  return networkMode !== 'offline';
}

export function createNetworkMonitor(
  controls: DeviceControlsStore,
): NetworkMonitor {
  return {
    subscribe(listener) {
      listener(isConnected(controls.getState()));
      return controls.subscribe((state, previousState) => {
        if (isConnected(state) !== isConnected(previousState)) {
          listener(isConnected(state));
        }
      });
    },
  };
}
