export { HomeTabs as default } from '@/components/shell/home-tabs';
