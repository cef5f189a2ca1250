export { Launch as default } from '@/features/frame/launch';
