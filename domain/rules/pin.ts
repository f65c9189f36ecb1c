import { can, ownsOr } from '../permissions';
import type { RecordRules } from './types';

export const pinRules: RecordRules<'pin'> = {
  mayWrite: (actor, _next, stored) => can(actor.role, 'observe') && ownsOr(actor, stored, 'editOthersWork'),
  files: (pin) => pin.photoKeys,
};
