export { AddBookingScreen as default } from '@/features/trips/add-booking-screen';
