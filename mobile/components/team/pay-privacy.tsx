import { FailureNotice, RowGroup, SwitchRow } from '@/components/ui';
import { useCompanyChange } from '@/hooks/use-company-change';
import { useMember } from '@/hooks/use-standing';
import { useWrite } from '@/hooks/use-write';

export function PayPrivacy() {
  const { company } = useMember();
  const { mutate, variables = {}, isPending, error } = useWrite(useCompanyChange());
  const { hidePayFromDelegates } = isPending ? { ...company, ...variables } : company;
  return (
    <>
      <RowGroup>
        <SwitchRow
          icon="visibility-off"
          label="Hide pay from delegates"
          detail="They see hours, and only their own rate and pay"
          value={hidePayFromDelegates}
          disabled={isPending}
          onChange={(hide) => mutate({ hidePayFromDelegates: hide })}
        />
      </RowGroup>
      <FailureNotice error={error} onRetry={() => mutate(variables)} />
    </>
  );
}
