export { CameraScreen as default } from '@/features/walk/presentation/screens/camera-screen';
