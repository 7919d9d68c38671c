import {type ReactElement, useState} from 'react';
import {parseCoordinates} from '../../models/coordinates';
import {MAX_LOCATION_ACCURACY_M} from '../../models/limits';
import type {DeviceControlsStore} from '../device-controls';

export function PositionFields({
  controlsStore,
}: {
  controlsStore: DeviceControlsStore;
}): ReactElement {
  const {gpsPosition, gpsAccuracyM} = controlsStore.getState();
  const [isPositionValid, setIsPositionValid] = useState(true);

  function updatePosition(text: string): void {
    const result = parseCoordinates(text);
    setIsPositionValid(result.success);
    if (result.success) {
      controlsStore.setState({gpsPosition: result.data});
    }
  }

  return (
    <div className="position-fields">
      <label>
        Position
        <input
          defaultValue={`${gpsPosition.latitude}, ${gpsPosition.longitude}`}
          aria-invalid={!isPositionValid}
          onChange={({target}) => updatePosition(target.value)}
        />
      </label>
      <label>
        Accuracy (m)
        <input
          required
          type="number"
          min={1}
          max={MAX_LOCATION_ACCURACY_M}
          defaultValue={gpsAccuracyM}
          onChange={({target}) => {
            if (target.validity.valid) {
              controlsStore.setState({gpsAccuracyM: target.valueAsNumber});
            }
          }}
        />
      </label>
      {!isPositionValid && (
        <p role="alert">
          Enter a latitude and a longitude, such as -17.4986, -149.7602.
        </p>
      )}
    </div>
  );
}
