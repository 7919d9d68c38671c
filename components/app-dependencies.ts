import type {ComponentType} from 'react';
import type {Language} from '../models/language';
import type {ServiceDependencies} from '../services/dependencies';
import type {MapComponentProps} from './map/map-types';

/** The system's date or time picker. It is open for as long as it is mounted. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  /** Wall-clock text without a time zone: `YYYY-MM-DD` or `HH:mm`, by `mode`. */
  value: string;
  /** The latest selectable date, as `YYYY-MM-DD`. */
  maximumDate?: string;
  title: string;
  language: Language;
  onConfirm(value: string): void;
  onCancel(): void;
}

/** Everything that an entry point hands to `App`. */
export interface AppDependencies extends ServiceDependencies {
  MapComponent: ComponentType<MapComponentProps>;
  DateTimePickerComponent: ComponentType<DateTimePickerProps>;
}
