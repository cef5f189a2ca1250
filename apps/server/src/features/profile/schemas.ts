import { PASSENGER_TYPES } from '@airline/domain/ages';
import { LANGUAGES } from '@airline/domain/language';
import { canBeTicketed } from '@airline/domain/names';
import { TITLES } from '@airline/domain/trip';
import { z } from 'zod';
import { nameField, phoneField } from '../accounts/index.ts';

export const profileSchema = z
  .object({
    id: z.string(),
    email: z.string(),
    emailVerified: z.boolean(),
    firstName: z.string(),
    lastName: z.string(),
    phone: z.string().nullable(),
    language: z.enum(LANGUAGES),
    pushEnabled: z.boolean(),
    createdAt: z.string(),
  })
  .meta({ id: 'Profile' });
export type Profile = z.infer<typeof profileSchema>;

export const profileChanges = z
  .object({
    firstName: nameField,
    lastName: nameField,
    phone: phoneField,
    language: z.enum(LANGUAGES),
    pushEnabled: z.boolean(),
  })
  .partial();
export type ProfileChanges = z.infer<typeof profileChanges>;

export const savedPassengerSchema = z
  .object({
    id: z.string(),
    title: z.enum(TITLES).nullable(),
    firstName: z.string(),
    lastName: z.string(),
    dateOfBirth: z.string(),
    type: z.enum(PASSENGER_TYPES).describe('As of today.'),
  })
  .meta({ id: 'SavedPassenger' });
export type SavedPassenger = z.infer<typeof savedPassengerSchema>;

const ticketName = nameField.refine(canBeTicketed, 'name_not_ticketable');

export const passengerDetails = z.object({
  title: z.enum(TITLES).nullable().default(null),
  firstName: ticketName,
  lastName: ticketName,
  dateOfBirth: z.iso.date(),
});
export type PassengerDetails = z.infer<typeof passengerDetails>;
