export { WalkMapScreen as default } from '@/features/walk/presentation/screens/walk-map-screen';
