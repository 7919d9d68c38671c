import {type ReactElement, useState} from 'react';
import {useStore} from 'zustand';
import type {DeviceControlsStore} from '../device-controls';
import {
  clearDeviceDatabase,
  openDeviceDatabase,
} from '../stand-ins/device-database';
import {Inbox} from './Inbox';
import {Logins} from './Logins';
import {PositionFields} from './PositionFields';
import {SegmentedControl} from './SegmentedControl';

/** The app in a phone-sized frame, beside the controls of that phone. */
export function Preview({
  controlsStore,
}: {
  controlsStore: DeviceControlsStore;
}): ReactElement {
  const controls = useStore(controlsStore);
  const [isResetting, setIsResetting] = useState(false);

  // The frame is unmounted meanwhile, so that the app cannot write.
  async function resetDevice(): Promise<void> {
    setIsResetting(true);
    await clearDeviceDatabase(openDeviceDatabase(controls.backend));
    setIsResetting(false);
  }

  return (
    <>
      <main className="phone">
        {!isResetting && (
          <iframe key={controls.backend} title="Honulog" src="./app.html" />
        )}
      </main>
      <aside>
        <header>
          <h1>Honulog preview</h1>
          <button
            type="button"
            title="Erase the phone and restore the sample records"
            disabled={isResetting}
            onClick={resetDevice}>
            Reset device
          </button>
        </header>
        <section>
          <SegmentedControl
            label="Network"
            value={controls.networkMode}
            labelByValue={{
              online: 'Online',
              slow: 'Slow',
              offline: 'Offline',
              refusing: 'Refusing',
            }}
            onChange={networkMode => controlsStore.setState({networkMode})}
          />
          <SegmentedControl
            label="Backend"
            value={controls.backend}
            labelByValue={{server: 'Real server', fake: 'Fake API'}}
            onChange={backend => controlsStore.setState({backend})}
          />
        </section>
        <section id="permissions" tabIndex={-1}>
          <SegmentedControl
            label="GPS"
            value={controls.gpsMode}
            labelByValue={{
              simulated: 'Simulated',
              browser: 'Browser',
              searching: 'No fix',
              disabled: 'Off',
              denied: 'Denied',
            }}
            onChange={gpsMode => controlsStore.setState({gpsMode})}
          />
          {controls.gpsMode === 'simulated' && (
            <PositionFields controlsStore={controlsStore} />
          )}
          <SegmentedControl
            label="Camera and photos"
            value={controls.photoPermission}
            labelByValue={{granted: 'Allowed', denied: 'Denied'}}
            onChange={photoPermission =>
              controlsStore.setState({photoPermission})
            }
          />
        </section>
        <section>
          <SegmentedControl
            label="Text size"
            value={String(controls.fontScale)}
            labelByValue={{1: '100 %', 2: '200 %'}}
            onChange={value =>
              controlsStore.setState({fontScale: Number(value)})
            }
          />
          <SegmentedControl
            label="Storage"
            value={controls.storageMode}
            labelByValue={{
              available: 'Available',
              full: 'Full',
              unreadable: 'Unreadable',
            }}
            onChange={storageMode => controlsStore.setState({storageMode})}
          />
        </section>
        <Logins />
        <Inbox backend={controls.backend} />
      </aside>
    </>
  );
}
