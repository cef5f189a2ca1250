export { AddBookingScreen } from './add-booking-screen';
export { TripScreen } from './trip-screen';
export { TripsScreen } from './trips-screen';
