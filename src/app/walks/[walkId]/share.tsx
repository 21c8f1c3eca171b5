export { ShareScreen as default } from '@/features/history/presentation/screens/share-screen';
