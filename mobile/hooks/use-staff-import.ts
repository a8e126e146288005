import { LIMITS } from '@tallyshift/core';
import { useMutation } from '@tanstack/react-query';
import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import { showBanner } from '@/components/ui';
import { CallFailure } from '@/lib/api/failure';
import { readPicked } from '@/lib/device/read-picked';
import { leaveScreen } from '@/lib/leave-screen';
import { useServices } from './use-services';
import { useWrite } from './use-write';

const TOO_LARGE = {
  code: 'too_large',
  message: `A file can be at most ${LIMITS.largeBodyBytes / 2 ** 20} MB.`,
};

export function useStaffImport() {
  const { api } = useServices();
  const adding = useWrite((body: Uint8Array) => api.importStaff({ query: {}, body }));

  const preview = useMutation({
    async mutationFn(file: DocumentPickerAsset) {
      if ((file.size ?? 0) > LIMITS.largeBodyBytes) throw new CallFailure(413, TOO_LARGE);
      const bytes = await readPicked(file);
      const { items } = await api.importStaff({ query: { dryRun: true }, body: bytes });
      return { bytes, people: items, newcomers: items.filter(({ onTeam }) => !onTeam).length };
    },
  });

  const picking = useMutation({
    // Of any type: devices disagree on what a CSV file's is, and the server goes by the content.
    mutationFn: () => getDocumentAsync({ base64: false }),
    onSuccess({ assets }) {
      if (!assets?.[0]) return;
      adding.reset();
      preview.mutate(assets[0]);
    },
  });

  function add(bytes: Uint8Array) {
    adding.mutate(bytes, {
      onSuccess() {
        showBanner('Staff imported');
        leaveScreen('/team');
      },
    });
  }

  return { picking, preview, adding, add };
}
