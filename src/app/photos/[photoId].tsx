export { PhotoDetailScreen as default } from '@/features/history/presentation/screens/photo-detail-screen';
