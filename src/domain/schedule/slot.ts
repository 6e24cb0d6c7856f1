import type { WallClockTime } from '../time/wallClock';

export const SLOTS = ['morning', 'noon', 'night'] as const;
export type Slot = (typeof SLOTS)[number];

export type SlotTimes = Record<Slot, WallClockTime>;

export const DEFAULT_SLOT_TIMES: SlotTimes = { morning: '08:00', noon: '12:00', night: '20:00' };
