export { PassengerScreen as default } from '@/features/profile';
