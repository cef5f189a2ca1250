export { DeleteScreen as default } from '@/features/profile';
