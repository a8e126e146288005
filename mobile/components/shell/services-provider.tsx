import { focusManager, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { ServicesContext } from '@/hooks/use-services';
import type { Adapters } from '@/lib/adapters';
import { openServices, type Services } from '@/lib/services';

/** Opens the app's services on the given adapters, and shows the app once they are ready. */
export function ServicesProvider({
  adapters,
  children,
}: {
  adapters: Adapters;
  children: ReactNode;
}) {
  const [services, setServices] = useState<Services>();
  useEffect(() => void openServices(adapters).then(setServices), [adapters]);

  // Coming back to the app reads again what is on screen.
  useEffect(() => {
    const listener = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => listener.remove();
  }, []);

  if (!services) return null;
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={services.queryClient}>{children}</QueryClientProvider>
    </ServicesContext>
  );
}
