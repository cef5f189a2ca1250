export { DeleteScreen as default } from '@/features/profile/delete-screen';
