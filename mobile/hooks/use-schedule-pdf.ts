import { monthAround, type IsoDate, type Period } from '@tallyshift/core';
import { useMutation } from '@tanstack/react-query';
import { showBanner } from '@/components/ui';
import { explainFailure } from '@/lib/api/failure';
import { handOverPdf } from '@/lib/pdf/hand-over-pdf';
import { personPrintout } from '@/lib/pdf/person-printout';
import { teamPrintout } from '@/lib/pdf/team-printout';
import { periodCellsQuery, scheduleTypesQuery } from '@/lib/schedule-api';
import type { PersonPlan } from '@/lib/schedule/person-month';
import { withLooks } from '@/lib/schedule/type-looks';
import { everyoneQuery } from '@/lib/team-api';
import { useServices } from './use-services';
import { useMember } from './use-standing';

/** Prints what is on screen, so it works offline. */
export const usePersonPdf = (month: Period, withPay: boolean) =>
  useMutation({
    mutationFn: (plan: PersonPlan) => handOverPdf(personPrintout(plan, month, withPay)),
  });

/** Prints a date's month as the server has it now. */
export function useTeamPdf() {
  const { api, queryClient } = useServices();
  const { company } = useMember();
  return useMutation({
    async mutationFn(date: IsoDate) {
      const month = monthAround(date);
      const [staff, types, cells] = await Promise.all([
        queryClient.fetchQuery(everyoneQuery(api)),
        queryClient.fetchQuery(scheduleTypesQuery(api, true)).then(withLooks),
        queryClient.fetchQuery(periodCellsQuery(api, month)),
      ]);
      await handOverPdf(teamPrintout({ company, staff, types, cells }, month));
    },
    onError: (error) => showBanner(explainFailure(error).title, 'danger'),
  });
}
