export { TripSeatsScreen as default } from '@/features/extras/trip-extras-screens';
