export { HomeRoute as default } from '@/composition/tabs-layout';
