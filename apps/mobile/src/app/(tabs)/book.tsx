export { SearchScreen as default } from '@/features/booking/search-screen';
