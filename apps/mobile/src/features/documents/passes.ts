import { passOf, validPasses, type Pass } from '@airline/domain/pass';
import type { Trip } from '@airline/domain/trip';

export function passPath(documentId: string): `/pass/${string}` {
  return `/pass/${documentId}`;
}

export function findPass(trips: Trip[], documentId: string): { trip: Trip; pass: Pass } | undefined {
  return trips.flatMap((trip) => {
    const pass = passOf(trip, documentId);
    return pass ? { trip, pass } : [];
  })[0];
}

/** The passes to swipe between: everyone's for the same flight. An invalid pass stands alone. */
export function partyOf(trip: Trip, pass: Pass): Pass[] {
  return pass.document.valid
    ? validPasses(trip).filter(({ segment }) => segment.id === pass.segment.id)
    : [pass];
}

export function placeIn(party: Pass[], pass: Pass): { at: number; of: number } {
  return { at: party.findIndex(({ document }) => document.id === pass.document.id) + 1, of: party.length };
}
