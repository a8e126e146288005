import { ExpoRoot } from 'expo-router';
import { everyRoute } from './every-route';

export const AppRoutes = () => <ExpoRoot context={everyRoute} />;
