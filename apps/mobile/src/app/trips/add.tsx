export { AddBookingScreen as default } from '@/features/trips';
