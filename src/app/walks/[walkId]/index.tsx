export { ResultScreen as default } from '@/features/history/presentation/screens/result-screen';
