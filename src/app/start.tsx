export { StartSetupScreen as default } from '@/features/walk/presentation/screens/start-setup-screen';
