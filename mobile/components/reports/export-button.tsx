import { StyleSheet } from 'react-native';
import { Button, FailureNotice } from '@/components/ui';
import { useWorkbookExport } from '@/hooks/use-report';
import { useWideWindow } from '@/hooks/use-wide-window';
import type { TimeSelection } from '@/lib/time/period-choice';

export function ExportButton({ selection }: { selection: TimeSelection }) {
  const { mutate, isPending, error } = useWorkbookExport(selection);
  const wide = useWideWindow();
  return (
    <>
      <FailureNotice error={error} onRetry={mutate} />
      <Button
        label="Export Excel"
        icon="file-download"
        compact={wide}
        busy={isPending}
        onPress={mutate}
        style={wide && styles.aside}
      />
    </>
  );
}

const styles = StyleSheet.create({ aside: { alignSelf: 'flex-end' } });
