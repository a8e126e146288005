import { defineChunk } from '@/lib/chunk';

export const qrChunk = defineChunk(() => import('react-native-qrcode-svg'));
