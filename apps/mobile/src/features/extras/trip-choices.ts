import type { ExtraChoice } from '@airline/domain/extras';
import { defineLocal } from '@/data';

/** Extras that were chosen for a trip and are not yet paid for. */
export const tripChoices = defineLocal<{ tripId: string; choices: ExtraChoice[] } | null>(
  'trip-extras',
  null,
);
