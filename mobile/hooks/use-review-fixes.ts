import {
  localDate,
  localTime,
  toInstant,
  type CorrectionDecision,
  type ReviewItem,
} from '@tallyshift/core';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { showBanner } from '@/components/ui';
import { CallFailure, explainFailure } from '@/lib/api/failure';
import { amendAddedTap, workAroundQuery, type WorkAround } from '@/lib/review-api';
import { asRuleEntry, foreseeTap } from '@/lib/review/foresee-tap';
import { missedTapSchema, proposeTap, typedMoment } from '@/lib/review/missed-tap-form';
import { useSavingForm } from './use-saving-form';
import { useServices } from './use-services';
import { useMember } from './use-standing';
import { useWrite } from './use-write';

/** An item that names someone on the staff. */
export type PersonItem = ReviewItem & { staffId: string };

export const namesSomeone = (item: ReviewItem): item is PersonItem => item.staffId !== null;

export const useWorkAround = ({ staffId, date }: PersonItem) =>
  useQuery(workAroundQuery(useServices().api, staffId, date));

export function useDismissal({ id }: ReviewItem, onSuccess: () => void) {
  const { api } = useServices();
  return useWrite(() => api.dismissReviewItem({ params: { id } }), { onSuccess });
}

export function useMissedTapForm(item: PersonItem, work: WorkAround, onSaved: () => void) {
  const { api, now } = useServices();
  const { company } = useMember();
  const zone = company.timeZone;
  const entries = work.entries.map(asRuleEntry);
  const [proposed] = useState(() =>
    proposeTap(item, { entries, norm: work.norm, zone }, now() / 1000),
  );

  const form = useSavingForm({
    schema: missedTapSchema(item, proposed.at, zone),
    defaults: {
      date: localDate(proposed.at, zone),
      at: localTime(proposed.at, zone),
      reason: proposed.reason,
    },
    async save({ at, reason }, id, { superseded }) {
      const body = { id, staffId: item.staffId, at: toInstant(at), reason };
      const added = await api.addMissedTap({ body });
      if (superseded.length > 0) await amendAddedTap(api, added, at, reason);
      // An entry's item goes once the entry is right. Nothing tells the server that of a tap.
      if (item.tap) await api.dismissReviewItem({ params: { id: item.id } });
    },
    onSaved,
  });
  const at = typedMoment(form.values, proposed.at, zone);
  return { ...form, foreseen: at === undefined ? undefined : foreseeTap(entries, at, company) };
}

export function useCorrectionAnswer({ id }: ReviewItem) {
  const { api } = useServices();
  return useWrite((body: CorrectionDecision) => api.decideCorrection({ params: { id }, body }), {
    onSuccess: ({ status }) => showBanner(`Correction ${status}`),
    onError(error) {
      // Its card is about to leave the list, which would look like success.
      if (error instanceof CallFailure && error.code === 'already_decided')
        showBanner(explainFailure(error).title, 'danger');
    },
  });
}
