export { PassengerScreen as default } from '@/features/profile/passenger-screen';
