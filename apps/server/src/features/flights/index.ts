export { renderFlight } from './render-flight.ts';
export { applyFlightNews, saveFlights, storedFlights } from './save-flights.ts';
export { airportSchema, airportTime, flightSchema } from './schemas.ts';
export { flights } from './tables.ts';
