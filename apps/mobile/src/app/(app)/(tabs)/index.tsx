export { AwaitingAssignmentScreen as default } from '@/features/sign-in/presentation/screens/awaiting-assignment-screen';
