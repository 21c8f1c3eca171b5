export { ResultMapScreen as default } from '@/features/history/presentation/screens/result-map-screen';
