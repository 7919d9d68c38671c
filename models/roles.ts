import type {ObservationType} from './fields';

export const ROLES = [
  'citizen',
  'scientist_pending',
  'scientist',
  'admin',
] as const;

export type Role = (typeof ROLES)[number];

/** `role` is null for a guest. An admin is not a scientist. */
export function canWriteObservationType(
  role: Role | null,
  type: ObservationType,
): boolean {
  return type !== 'excavation' || role === 'scientist';
}
