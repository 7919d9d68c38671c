import {z} from 'zod';
import type {Coordinates} from './location';

const LATITUDE_PATTERN = 'N[0-8]\\d|S(?:0[1-9]|[1-8]\\d|90)';
const LONGITUDE_PATTERN =
  'E(?:0\\d\\d|1[0-7]\\d)|W(?:00[1-9]|0[1-9]\\d|1[0-7]\\d|180)';

/** The name of a 1° cell, such as `S18W150`. */
export const regionCodeSchema = z
  .string()
  .regex(
    new RegExp(`^(?:${LATITUDE_PATTERN})(?:${LONGITUDE_PATTERN})$`),
    'must name a 1° cell by its south-west corner, such as S18W150',
  );

function formatDegrees(degrees: number, digitCount: number): string {
  return String(Math.abs(degrees)).padStart(digitCount, '0');
}

/** Names the 1° cell that contains a position, by its south-west corner. */
export function computeRegionCode({latitude, longitude}: Coordinates): string {
  const south = Math.min(Math.floor(latitude), 89);
  const west = longitude === 180 ? -180 : Math.floor(longitude);
  return `${south < 0 ? 'S' : 'N'}${formatDegrees(south, 2)}${west < 0 ? 'W' : 'E'}${formatDegrees(west, 3)}`;
}

/** Returns the centre of the cell that a valid `regionCode` names. */
export function computeRegionCenter(regionCode: string): Coordinates {
  const south =
    Number(regionCode.slice(1, 3)) * (regionCode[0] === 'S' ? -1 : 1);
  const west = Number(regionCode.slice(4)) * (regionCode[3] === 'W' ? -1 : 1);
  return {latitude: south + 0.5, longitude: west + 0.5};
}
