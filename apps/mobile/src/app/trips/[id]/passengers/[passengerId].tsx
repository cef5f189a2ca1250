export { PassengerScreen as default } from '@/features/check-in/passenger-screen';
