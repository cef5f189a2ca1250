export { AirportField, AirportSheet } from './airport-picker';
export { ContactNote } from './contact-note';
export { NeedsConnection, OfflineBanner } from './connection-notices';
export { FlightTime } from './flight-time';
export { Logo } from './logo';
export { RouteHeader } from './route-header';
export { SignedIn, useSignInLink } from './signed-in';
export { StatusBadge } from './status-badge';
export { TripGate } from './trip-gate';
