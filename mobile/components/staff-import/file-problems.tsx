import { FailureNotice, Notice, Row, RowGroup } from '@/components/ui';
import { CallFailure } from '@/lib/api/failure';
import { showCount } from '@/lib/display';

export function FileProblems({ error, onRetry }: { error: Error; onRetry: () => void }) {
  const rows = Object.entries(error instanceof CallFailure ? error.fields : {}).filter(([field]) =>
    field.startsWith('row.'),
  );
  if (rows.length === 0) return <FailureNotice error={error} onRetry={onRetry} />;
  return (
    <>
      <Notice
        tone="danger"
        title={`${showCount(rows.length, 'row')} to fix`}
        detail="Nobody was added. Fix the file and choose it again."
      />
      <RowGroup>
        {rows.map(([field, problem]) => (
          <Row key={field} label={field.replace('row.', 'Row ')} detail={problem} />
        ))}
      </RowGroup>
    </>
  );
}
