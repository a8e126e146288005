import { FileGuide } from '@/components/staff-import/file-guide';
import { FileProblems } from '@/components/staff-import/file-problems';
import { PeopleInFile } from '@/components/staff-import/people-in-file';
import { Button, FailureNotice, LoadingCards, Screen } from '@/components/ui';
import { useStaffImport } from '@/hooks/use-staff-import';
import { showCount } from '@/lib/display';

export default function ImportStaffPage() {
  const { picking, preview, adding, add } = useStaffImport();
  const ready = preview.data && preview.data.newcomers > 0 ? preview.data : undefined;
  const footer = (
    <>
      {ready && (
        <>
          <FailureNotice error={adding.error} onRetry={() => add(ready.bytes)} />
          <Button
            label={`Add ${showCount(ready.newcomers, 'employee')}`}
            busy={adding.isPending}
            onPress={() => add(ready.bytes)}
          />
        </>
      )}
      <FailureNotice error={picking.error} onRetry={picking.mutate} />
      <Button
        label={preview.isIdle ? 'Choose a file' : 'Choose another file'}
        icon="upload-file"
        variant={ready ? 'quiet' : 'primary'}
        compact={ready !== undefined}
        disabled={adding.isPending}
        onPress={picking.mutate}
      />
    </>
  );
  return (
    <Screen
      title="Import staff"
      subtitle={preview.variables?.name ?? 'From an Excel workbook (.xlsx) or a CSV file.'}
      back="/team"
      scroll={!preview.data}
      footer={footer}
    >
      {preview.isIdle && <FileGuide />}
      {preview.isPending && <LoadingCards />}
      {preview.isError && (
        <FileProblems error={preview.error} onRetry={() => preview.mutate(preview.variables)} />
      )}
      {preview.data && <PeopleInFile {...preview.data} />}
    </Screen>
  );
}
