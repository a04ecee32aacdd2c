export { SignInRoute as default } from '@/composition/sign-in-route';
