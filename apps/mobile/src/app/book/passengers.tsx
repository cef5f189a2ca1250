export { PassengersScreen as default } from '@/features/booking/passengers-screen';
