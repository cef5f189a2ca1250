export { BookingSeatsScreen as default } from '@/features/booking/extras-screens';
