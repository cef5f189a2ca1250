export { TripExtrasScreen as default } from '@/features/extras/trip-extras-screens';
