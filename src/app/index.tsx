export { HomeScreen as default } from '@/features/history/presentation/screens/home-screen';
