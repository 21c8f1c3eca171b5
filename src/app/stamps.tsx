export { StampBookScreen as default } from '@/features/walk/presentation/screens/stamp-book-screen';
