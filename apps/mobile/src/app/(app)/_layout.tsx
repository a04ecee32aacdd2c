export { SignedInLayout as default } from '@/composition/signed-in-layout';

export const unstable_settings = { anchor: '(tabs)' };
