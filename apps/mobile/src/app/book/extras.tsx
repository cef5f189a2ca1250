export { BookingExtrasScreen as default } from '@/features/booking/extras-screens';
