export { StampCollectionScreen as default } from '@/features/history/presentation/screens/stamp-collection-screen';
